import { CONVERSATION_ID, createChatServer, NOW } from './chatServer';

jest.mock('firebase-functions/logger', () => ({ warn: jest.fn() }));

let server;

const storeDevice = (userId, pushToken, overrides = {}) =>
  server.db.doc(`users/${userId}/devices/${pushToken}`).set({
    pushToken,
    notificationsEnabled: true,
    activeConversationId: null,
    updatedAt: new Date(NOW),
    ...overrides,
  });

const listPushTokens = () =>
  server.sendPush.mock.calls.map(([pushToken]) => pushToken).sort();

beforeEach(async () => {
  server = await createChatServer();
  await storeDevice('seller', 'sellerPhone');
});

it("pushes the message to the recipient's device alone", async () => {
  await storeDevice('buyer', 'buyerPhone');
  const { id, sentAt } = await server.sendMessage();
  expect(server.sendPush.mock.calls).toEqual([
    [
      'sellerPhone',
      {
        conversationId: CONVERSATION_ID,
        messageId: id,
        recipientId: 'seller',
        sentAt,
        senderName: 'Peter',
        listingTitle: 'Stolná lampa',
        text: 'Dobrý deň',
      },
    ],
  ]);
});

it('skips only the device that has the thread open', async () => {
  await storeDevice('seller', 'sellerTablet', {
    activeConversationId: CONVERSATION_ID,
  });
  await server.sendMessage();
  expect(listPushTokens()).toEqual(['sellerPhone']);
});

it('pushes only the newer message when events are reordered', async () => {
  const older = await server.storeMessage({ text: 'older' });
  await server.sendMessage({ text: 'newer' });
  await server.runMessageTrigger(older);
  expect(server.sendPush.mock.calls.map(([, { text }]) => text)).toEqual([
    'newer',
  ]);
});

it('pushes nothing for a message that is already read', async () => {
  const message = await server.storeMessage();
  await server.storeReadMarker('seller', message.sentAt);
  await server.runMessageTrigger(message);
  expect(server.sendPush).not.toHaveBeenCalled();
});

it('pushes nothing from a deleted account', async () => {
  await server.db.doc('users/buyer').set({ deleted: true });
  await server.sendMessage();
  expect(server.sendPush).not.toHaveBeenCalled();
});

it('reaches the other devices when one token is rejected', async () => {
  await storeDevice('seller', 'sellerTablet');
  server.sendPush.mockRejectedValueOnce(new Error('Unregistered token'));
  await server.sendMessage();
  expect(listPushTokens()).toEqual(['sellerPhone', 'sellerTablet']);
});

it('pushes only to the ten most recently used devices', async () => {
  const newerTokens = Array.from({ length: 10 }, (_, index) => `newer${index}`);
  await Promise.all(
    newerTokens.map(pushToken =>
      storeDevice('seller', pushToken, { updatedAt: new Date(NOW + 1) }),
    ),
  );
  await server.sendMessage();
  expect(listPushTokens()).toEqual(newerTokens);
});
