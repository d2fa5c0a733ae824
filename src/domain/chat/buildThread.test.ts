import {
  buildMessage,
  buildOutgoingMessage,
} from '../../../test/support/chatBuilders';
import { buildThread } from './buildThread';

const buildRows = sources =>
  buildThread({
    userId: 'buyer',
    storedMessages: [],
    outgoingMessages: [],
    partnerReadAt: 0,
    ...sources,
  });

it('puts outgoing messages first even when the device clock is behind', () => {
  const rows = buildRows({
    storedMessages: [buildMessage({ id: 'stored', sentAt: 9000 })],
    outgoingMessages: [
      buildOutgoingMessage({ id: 'first' }),
      buildOutgoingMessage({ id: 'second' }),
    ],
  });
  expect(rows.map(row => row.id)).toEqual(['second', 'first', 'stored']);
});

it('shows a stored message once while its acknowledgement is missing', () => {
  const rows = buildRows({
    storedMessages: [buildMessage({ id: 'same' })],
    outgoingMessages: [buildOutgoingMessage({ id: 'same' })],
  });
  expect(rows.map(row => row.delivery)).toEqual(['sent']);
});

it("marks own messages as read up to the partner's marker", () => {
  const rows = buildRows({
    storedMessages: [
      buildMessage({ id: 'c', sentAt: 3 }),
      buildMessage({ id: 'b', sentAt: 2 }),
      buildMessage({ id: 'a', sentAt: 1, senderId: 'seller' }),
    ],
    partnerReadAt: 2,
  });
  expect(rows.map(row => row.delivery)).toEqual(['sent', 'read', null]);
});

it('starts a day at local midnight', () => {
  const rows = buildRows({
    storedMessages: [
      '2027-01-02T08:00',
      '2027-01-02T00:01',
      '2027-01-01T23:59',
    ].map(time => buildMessage({ id: time, sentAt: new Date(time).getTime() })),
  });
  expect(rows.map(row => row.isFirstOfDay)).toEqual([false, true, true]);
});
