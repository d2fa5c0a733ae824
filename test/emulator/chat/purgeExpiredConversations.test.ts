import { purgeExpiredConversations } from '../../../functions/src/chat/purgeExpiredConversations';
import { CONVERSATION_ID, createChatServer, NOW } from './chatServer';

jest.mock('firebase-functions/logger', () => ({ error: jest.fn() }));

const DAY_MS = 24 * 60 * 60 * 1000;
const STORED_DOCUMENT_COUNT = 4;

let server;
let message;

beforeEach(async () => {
  server = await createChatServer({ mediaRemover: { remove: jest.fn() } });
  await server.storeMessage({
    photo: { id: 'buyer_photo', width: 80, height: 60 },
  });
  message = await server.sendMessage();
  await server.storeReadMarker('seller', message.sentAt);
});

const closeConversation = ageDays =>
  server.db
    .doc(`conversations/${CONVERSATION_ID}`)
    .update({ closedAt: new Date(NOW - ageDays * DAY_MS) });

const countDocuments = async () => {
  const snapshots = await Promise.all(
    ['conversations', 'messages', 'reads'].map(name =>
      server.db.collectionGroup(name).get(),
    ),
  );
  return snapshots.reduce((total, { size }) => total + size, 0);
};

it('deletes a conversation with its subcollections 90 days after closing', async () => {
  await closeConversation(90);
  await purgeExpiredConversations(server);
  expect(await countDocuments()).toBe(0);
});

it("removes the files of its messages' photos", async () => {
  await closeConversation(90);
  await purgeExpiredConversations(server);
  expect(server.mediaRemover.remove.mock.calls).toEqual([['buyer_photo']]);
});

it('keeps a conversation closed 89 days ago', async () => {
  await closeConversation(89);
  await purgeExpiredConversations(server);
  expect(await countDocuments()).toBe(STORED_DOCUMENT_COUNT);
});

it('keeps an open conversation of any age', async () => {
  await purgeExpiredConversations({
    ...server,
    getNow: () => NOW + 400 * DAY_MS,
  });
  expect(await countDocuments()).toBe(STORED_DOCUMENT_COUNT);
});

it('keeps the documents for the next run when a file cannot be removed', async () => {
  await closeConversation(90);
  server.mediaRemover.remove.mockRejectedValue(new Error('HTTP 503'));
  await purgeExpiredConversations(server);
  expect(await countDocuments()).toBe(STORED_DOCUMENT_COUNT);
});

it('does not recreate a purged conversation on a late event', async () => {
  await closeConversation(90);
  await purgeExpiredConversations(server);
  await server.runMessageTrigger(message);
  expect(await countDocuments()).toBe(0);
});
