import { ACTIVE_HINT_TTL_MS, selectPushTokens } from './device';

const SENT_AT = 1_000_000;
const DEVICE = {
  pushToken: 'token',
  notificationsEnabled: true,
  activeConversationId: null,
  updatedAt: SENT_AT,
};

it.each([
  ['outside any thread', {}],
  ['in another thread', { activeConversationId: 'sofa_buyer' }],
  [
    'whose hint has expired',
    {
      activeConversationId: 'lamp_buyer',
      updatedAt: SENT_AT - ACTIVE_HINT_TTL_MS,
    },
  ],
])('selects a device %s', (_name, overrides) => {
  expect(
    selectPushTokens([{ ...DEVICE, ...overrides }], 'lamp_buyer', SENT_AT),
  ).toEqual(['token']);
});

it.each([
  ['in this thread', { activeConversationId: 'lamp_buyer' }],
  ['with notifications off', { notificationsEnabled: false }],
  ['without a token', { pushToken: null }],
])('skips a device %s', (_name, overrides) => {
  expect(
    selectPushTokens([{ ...DEVICE, ...overrides }], 'lamp_buyer', SENT_AT),
  ).toEqual([]);
});

it('selects a token once when two documents hold it', () => {
  expect(selectPushTokens([DEVICE, DEVICE], 'lamp_buyer', SENT_AT)).toEqual([
    'token',
  ]);
});
