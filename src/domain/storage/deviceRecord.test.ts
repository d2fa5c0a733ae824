import { z } from 'zod';

import { createMemoryStorage } from '../../../test/support/memoryStorage';
import { createRecordStorage } from './deviceRecord';

const RECORD = { key: 'note', version: 2, schema: z.string() };
const READ_ERROR = new Error('database is locked');

const storeRecord = version => {
  const text = JSON.stringify({ version, state: 'saved' });
  const storage = createMemoryStorage(new Map([[RECORD.key, text]]));
  jest.spyOn(storage, 'getItem');
  return { storage, text, recordStorage: createRecordStorage(storage, RECORD) };
};

it('reads an earlier version', async () => {
  expect(await storeRecord(1).recordStorage.read()).toBe('saved');
});

it('reads again after one read error', async () => {
  const { storage, recordStorage } = storeRecord(2);
  storage.getItem.mockRejectedValueOnce(READ_ERROR);
  expect(await recordStorage.read()).toBe('saved');
});

it('overwrites a damaged record', async () => {
  const { storage, recordStorage } = storeRecord('invalid');
  await recordStorage.read();
  await recordStorage.write('new');
  expect(storage.items.get(RECORD.key)).toBe('{"version":2,"state":"new"}');
});

it('does not overwrite a record that it could not read', async () => {
  const { storage, text, recordStorage } = storeRecord(2);
  storage.getItem.mockRejectedValue(READ_ERROR);
  await expect(recordStorage.read()).rejects.toThrow(READ_ERROR.message);
  await expect(recordStorage.write('new')).rejects.toMatchObject({
    code: 'storageReadFailed',
  });
  expect(storage.items.get(RECORD.key)).toBe(text);
});

it('writes again once a newer version is removed', async () => {
  const { recordStorage } = storeRecord(3);
  await expect(recordStorage.read()).rejects.toThrow('version 3 is newer');
  await recordStorage.remove();
  await recordStorage.write('new');
  expect(await recordStorage.read()).toBe('new');
});
