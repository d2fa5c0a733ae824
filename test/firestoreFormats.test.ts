import { Timestamp } from 'firebase/firestore';
import { z } from 'zod';

import { charityRoundSchema, voteSchema } from '../src/domain/models/charity';
import {
  conversationSchema,
  messageSchema,
  readMarkerSchema,
} from '../src/domain/models/conversation';
import { favoritesSchema } from '../src/domain/models/favorite';
import { listingSchema } from '../src/domain/models/listing';
import { reportSchema } from '../src/domain/models/report';
import { parseDocument } from '../src/domain/models/storedDocument';
import { userSchema } from '../src/domain/models/user';
import { deviceSchema } from '../src/domain/notifications/device';
import documents from './fixtures/firestoreDocuments.json';

const SCHEMAS = {
  charityRounds: charityRoundSchema,
  conversations: conversationSchema,
  devices: deviceSchema,
  favorites: z.object({ items: favoritesSchema }),
  listings: listingSchema,
  messages: messageSchema,
  reads: readMarkerSchema,
  reports: reportSchema,
  users: userSchema,
  votes: voteSchema,
};

/** Only queries and rules use these, so the models omit them. */
const UNMODELLED_FIELDS = {
  conversations: ['participantIds', 'unreadUserIds'],
  listings: ['search'],
  votes: ['updatedAt'],
};

const convertTimes = (fields, convertMillis) =>
  Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [
      name,
      value?.timestampValue
        ? convertMillis(Date.parse(value.timestampValue))
        : value,
    ]),
  );

const FIXTURES = Object.entries(documents).map(([path, fields]) => {
  const [collectionName, id] = path.split('/').slice(-2);
  const modelFields = Object.fromEntries(
    Object.entries(fields).filter(
      ([name]) => !UNMODELLED_FIELDS[collectionName]?.includes(name),
    ),
  );
  const parseFixture = (overrides = {}) =>
    parseDocument(SCHEMAS[collectionName], {
      id,
      data: () => ({
        ...convertTimes(fields, Timestamp.fromMillis),
        ...overrides,
      }),
    });
  return { path, collectionName, modelFields, parseFixture };
});

it.each(FIXTURES)(
  'parses $path without losing a field',
  ({ modelFields, parseFixture }) => {
    expect(parseFixture()).toMatchObject(convertTimes(modelFields, Number));
  },
);

it.each(FIXTURES)(
  'skips $path when any field has the wrong type',
  ({ modelFields, parseFixture }) => {
    const uncheckedFields = Object.keys(modelFields).filter(name =>
      parseFixture({ [name]: [{}] }),
    );
    expect(uncheckedFields).toEqual([]);
  },
);

it('skips a document whose displayed time is out of range', () => {
  const uncheckedFields = FIXTURES.filter(
    ({ collectionName }) => collectionName !== 'devices',
  ).flatMap(({ path, modelFields, parseFixture }) =>
    Object.keys(modelFields)
      .filter(name => modelFields[name]?.timestampValue)
      .filter(name => parseFixture({ [name]: 1e20 }))
      .map(name => `${path} ${name}`),
  );
  expect(uncheckedFields).toEqual([]);
});
