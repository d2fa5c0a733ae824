import { processMessage } from '../../../functions/src/chat/processMessage';
import { buildMessage } from '../../support/chatBuilders';
import { buildListingDocument } from '../../support/listingBuilders';
import { createIsolatedServer } from '../support/isolatedServer';

export const CONVERSATION_ID = 'lamp_buyer';
export const NOW = Date.UTC(2027, 0, 10);

/** An isolated server with the members "buyer" and "seller" and the listing "lamp". */
export const createChatServer = async (overrides = {}) => {
  const sendPush = jest.fn(async () => {});
  const server = createIsolatedServer({
    getNow: () => NOW,
    pushSender: { sendPush },
    ...overrides,
  });
  const { db } = server;
  const conversationRef = db.doc(`conversations/${CONVERSATION_ID}`);
  await db
    .batch()
    .set(db.doc('users/buyer'), { displayName: 'Peter' })
    .set(db.doc('users/seller'), { displayName: 'Jana' })
    .set(
      db.doc('listings/lamp'),
      buildListingDocument({
        title: 'Stolná lampa',
        photoIds: ['seller_cover'],
      }),
    )
    .commit();

  let messageCount = 0;
  /** Stores a message without running its trigger. */
  const storeMessage = async (fields = {}) => {
    messageCount += 1;
    const message = buildMessage({
      id: `message${messageCount}`,
      sentAt: NOW + messageCount,
      ...fields,
    });
    const { id, sentAt, ...content } = message;
    await conversationRef
      .collection('messages')
      .doc(id)
      .set({ ...content, sentAt: new Date(sentAt) });
    return message;
  };
  const runMessageTrigger = message =>
    processMessage(server, CONVERSATION_ID, message);

  return {
    ...server,
    sendPush,
    storeMessage,
    runMessageTrigger,
    sendMessage: async fields => {
      const message = await storeMessage(fields);
      await runMessageTrigger(message);
      return message;
    },
    storeReadMarker: (userId, readAt) =>
      conversationRef
        .collection('reads')
        .doc(userId)
        .set({ readAt: new Date(readAt) }),
    getConversation: async () => (await conversationRef.get()).data(),
  };
};
