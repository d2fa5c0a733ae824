import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { persistQueryClientRestore } from '@tanstack/react-query-persist-client';

import { PROJECT_ROOT } from '../scripts/projectPaths';
import { outboxRecord } from '../src/data/outbox/createOutbox';
import { outboxEntrySchema } from '../src/domain/outbox/Outbox';
import { createRecordStorage } from '../src/domain/storage/deviceRecord';
import {
  CACHED_DATA_SCHEMAS,
  findCachedDataSchema,
} from '../src/presentation/store/cachedDataSchemas';
import { listStoreRecords } from '../src/presentation/store/persistedStore';
import {
  QUERY_CACHE_KEY,
  queryClient,
  queryPersistence,
} from '../src/presentation/store/queryCache';
import { DEVICE_FIXTURES } from './fixtures/deviceFixtures';
import { renderApp } from './support/renderApp';

const RECORDS = [outboxRecord, ...listStoreRecords()];
const QUERY_CACHE = {
  key: QUERY_CACHE_KEY,
  version: Number(queryPersistence.buster),
};

const findFixture = ({ key, version }) =>
  DEVICE_FIXTURES.find(
    fixture => fixture.key === key && fixture.version === version,
  );

const listKeysInSource = () => {
  const sourceDirectory = path.join(PROJECT_ROOT, 'src');
  return readdirSync(sourceDirectory, { recursive: true })
    .filter(fileName => /(?<!\.test)\.tsx?$/.test(fileName))
    .map(fileName => readFileSync(path.join(sourceDirectory, fileName), 'utf8'))
    .flatMap(source => source.match(/(?<=')tumas\.\w+(?=')/g) ?? []);
};

it.each([...RECORDS, QUERY_CACHE])(
  'has a fixture of $key version $version',
  record => {
    expect(findFixture(record)).toBeDefined();
  },
);

// A store whose module loads after start-up would overwrite its record unread.
it('reads every storage key of the source at start-up', async () => {
  AsyncStorage.getItem.mockClear();
  await renderApp();
  const readKeys = AsyncStorage.getItem.mock.calls.map(([key]) => key);
  expect(new Set(readKeys)).toEqual(new Set(listKeysInSource()));
});

it.each(DEVICE_FIXTURES.filter(({ key }) => key !== QUERY_CACHE_KEY))(
  'reads $key version $version without losing a field',
  async ({ key, text }) => {
    await AsyncStorage.setItem(key, text);
    const record = RECORDS.find(candidate => candidate.key === key);
    const state = await createRecordStorage(AsyncStorage, record).read();
    expect(state).toMatchObject(JSON.parse(text).state);
  },
);

it('has every operation kind in the outbox fixture', () => {
  const { state: entries } = JSON.parse(findFixture(outboxRecord).text);
  const expectedKinds = outboxEntrySchema.shape.operation.options.map(
    option => option.shape.kind.value,
  );
  expect(new Set(entries.map(entry => entry.operation.kind))).toEqual(
    new Set(expectedKinds),
  );
});

describe('the query cache fixture', () => {
  const listSavedQueries = () =>
    JSON.parse(findFixture(QUERY_CACHE).text).clientState.queries;

  it.each(Object.keys(CACHED_DATA_SCHEMAS))('has a %s query', queryName => {
    const usedSchemas = listSavedQueries().map(({ queryKey }) =>
      findCachedDataSchema(queryKey),
    );
    expect(usedSchemas.includes(CACHED_DATA_SCHEMAS[queryName])).toBe(true);
  });

  it('is restored without losing a field', async () => {
    await AsyncStorage.setItem(QUERY_CACHE_KEY, findFixture(QUERY_CACHE).text);
    await persistQueryClientRestore({ ...queryPersistence, maxAge: Infinity });
    const savedQueries = listSavedQueries();
    expect(
      savedQueries.map(({ queryKey }) => queryClient.getQueryData(queryKey)),
    ).toMatchObject(savedQueries.map(({ state }) => state.data));
  });
});
