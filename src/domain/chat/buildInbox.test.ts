import {
  buildConversation,
  buildOutgoingMessage,
} from '../../../test/support/chatBuilders';
import { buildInbox } from './buildInbox';

const buildRows = sources =>
  buildInbox({
    userId: 'seller',
    conversations: [buildConversation()],
    outgoingMessages: [],
    seenTimes: {},
    ...sources,
  });

it('groups conversations by listing, the newest group first', () => {
  const rows = buildRows({
    conversations: [
      buildConversation({ id: 'lamp_peter', lastMessageAt: 3 }),
      buildConversation({ id: 'sofa_peter', lastMessageAt: 2 }),
      buildConversation({ id: 'lamp_eva', lastMessageAt: 1 }),
    ],
  });
  expect(rows.map(row => [row.id, row.isFirstOfListing])).toEqual([
    ['lamp_peter', true],
    ['lamp_eva', false],
    ['sofa_peter', true],
  ]);
});

it('lists a conversation that exists only in the outbox', () => {
  expect(
    buildRows({
      conversations: [],
      outgoingMessages: [buildOutgoingMessage()],
    }),
  ).toMatchObject([
    { id: 'lamp_buyer', conversation: null, delivery: 'pending' },
  ]);
});

it('previews a pending message in its stored conversation', () => {
  expect(
    buildRows({ outgoingMessages: [buildOutgoingMessage({ text: 'Áno' })] }),
  ).toMatchObject([{ conversation: buildConversation(), lastText: 'Áno' }]);
});

it('reports a failed message behind a later pending one', () => {
  const outgoingMessages = [
    buildOutgoingMessage({ delivery: 'failed' }),
    buildOutgoingMessage(),
  ];
  expect(buildRows({ outgoingMessages })[0].delivery).toBe('failed');
});

it('clears the unread count once the device has shown the last message', () => {
  expect(buildRows({ seenTimes: { lamp_buyer: 1000 } })[0].unreadCount).toBe(0);
});

it('counts a message that arrived after the thread was shown', () => {
  expect(buildRows({ seenTimes: { lamp_buyer: 999 } })[0].unreadCount).toBe(1);
});
