import { buildConversation } from '../../../test/support/chatBuilders';
import { watchIncomingMessages } from './watchIncomingMessages';

const collectMessages = snapshots => {
  const messages = [];
  const chat = {
    watchUnreadConversations: (_userId, observer) =>
      snapshots.forEach(observer.next),
  };
  watchIncomingMessages(chat, 'seller', {
    next: message => messages.push(message),
  });
  return messages;
};

it('reports a message that arrives while it listens', () => {
  expect(collectMessages([[], [buildConversation()]])).toMatchObject([
    {
      conversationId: 'lamp_buyer',
      recipientId: 'seller',
      senderName: 'Peter',
      text: 'Dobrý deň',
    },
  ]);
});

it('does not report what was unread at the start', () => {
  expect(collectMessages([[buildConversation()]])).toEqual([]);
});

it('does not report a change that brings no message', () => {
  expect(
    collectMessages([
      [buildConversation()],
      [buildConversation({ listingTitle: 'Lampa' })],
    ]),
  ).toEqual([]);
});
