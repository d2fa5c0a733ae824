import { LIMITS } from '../../../src/domain/models/limits';
import { createChatServer, NOW } from './chatServer';

const MINUTE_MS = 60_000;
const LIMIT = LIMITS.newConversationsPerHour;

let server;

beforeEach(async () => {
  server = await createChatServer();
});

const storeConversations = (count, ageMinutes) => {
  const batch = server.db.batch();
  for (let index = 0; index < count; index += 1) {
    batch.set(server.db.collection('conversations').doc(), {
      buyerId: 'buyer',
      createdAt: new Date(NOW - ageMinutes * MINUTE_MS),
    });
  }
  return batch.commit();
};

const getPausedUntil = async () =>
  (await server.db.doc('users/buyer').get())
    .get('conversationsPausedUntil')
    ?.toMillis();

it('pauses the buyer at the limit, until the oldest conversation is an hour old', async () => {
  await storeConversations(1, 45);
  await storeConversations(LIMIT - 2, 10);
  await server.sendMessage();
  expect(await getPausedUntil()).toBe(NOW + 15 * MINUTE_MS);
});

it('does not count a repeated event twice', async () => {
  await storeConversations(LIMIT - 2, 10);
  await server.runMessageTrigger(await server.sendMessage());
  expect(await getPausedUntil()).toBeUndefined();
});

it('does not count conversations older than an hour', async () => {
  await storeConversations(LIMIT, 61);
  await server.sendMessage();
  expect(await getPausedUntil()).toBeUndefined();
});

it("writes nothing to a deleted member's document", async () => {
  await storeConversations(LIMIT, 10);
  await server.db.doc('users/buyer').set({ deleted: true });
  await server.sendMessage();
  expect(await getPausedUntil()).toBeUndefined();
});
