import { buildConversation } from '../../../test/support/chatBuilders';
import { getSendRestriction } from './getSendRestriction';

const OPEN_THREAD = {
  conversation: buildConversation(),
  isPartnerDeleted: false,
  isPartnerBlocked: false,
  isListingUnavailable: false,
  pausedUntil: null,
};

it.each([
  ['an open thread', {}, null],
  ['a deleted partner', { isPartnerDeleted: true }, { kind: 'deletedUser' }],
  ['a blocked partner', { isPartnerBlocked: true }, { kind: 'blocked' }],
  [
    'a block on an unavailable listing',
    { isPartnerBlocked: true, isListingUnavailable: true },
    { kind: 'unavailable' },
  ],
  [
    'a sale',
    {
      conversation: buildConversation({ closedAt: Date.UTC(2027, 0, 1) }),
      isListingUnavailable: true,
    },
    { kind: 'closed', readableUntil: Date.UTC(2027, 3, 1) },
  ],
  [
    'a pause in a new conversation',
    { conversation: null, pausedUntil: 5 },
    { kind: 'paused', retryAt: 5 },
  ],
  ['a pause in an existing conversation', { pausedUntil: 5 }, null],
])('returns the restriction for %s', (_name, state, expected) => {
  expect(getSendRestriction({ ...OPEN_THREAD, ...state })).toEqual(expected);
});
