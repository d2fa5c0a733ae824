import {
  clearNotificationGroup,
  createMessageNotifier,
} from './messageNotifier';

let notifications;
let state;
let notifyMember;

const tray = {
  display: async notification => {
    notifications.set(notification.id, notification);
  },
  listDisplayed: async () => [...notifications.values()],
  cancel: async ids => ids.forEach(id => notifications.delete(id)),
};

const receivePush = (overrides = {}) =>
  notifyMember({
    conversationId: 'A',
    recipientId: 'jana',
    sentAt: 1,
    text: 'first',
    ...overrides,
  });

const listBodies = () => [...notifications.values()].map(({ body }) => body);

beforeEach(() => {
  notifications = new Map();
  state = {
    userId: 'jana',
    isEnabled: true,
    activeConversationId: null,
    seenTimes: {},
  };
  notifyMember = createMessageNotifier({
    tray,
    getState: () => state,
    formatContent: ({ text }) => ({ body: text }),
  });
});

it.each([
  ['the conversation is active', { activeConversationId: 'A' }],
  ['notifications are off', { isEnabled: false }],
  ['another member is signed in', { userId: 'peter' }],
  ['nobody is signed in', { userId: null }],
  ['the thread has already shown the message', { seenTimes: { A: 1 } }],
])('displays nothing when %s', async (_name, overrides) => {
  const displaySpy = jest.spyOn(tray, 'display').mockClear();
  Object.assign(state, overrides);
  await receivePush();
  expect(displaySpy).not.toHaveBeenCalled();
});

it('displays a push while another conversation is active', async () => {
  state.activeConversationId = 'B';
  await receivePush();
  expect(listBodies()).toEqual(['first']);
});

it("replaces the conversation's earlier notification", async () => {
  await receivePush();
  await receivePush({ sentAt: 2, text: 'second' });
  expect(listBodies()).toEqual(['second']);
});

it('keeps the newer notification when an older push arrives late', async () => {
  await receivePush({ sentAt: 2, text: 'second' });
  await receivePush();
  expect(listBodies()).toEqual(['second']);
});

it('does not restore a dismissed notification for a repeated push', async () => {
  await receivePush();
  notifications.clear();
  await receivePush();
  expect(listBodies()).toEqual([]);
});

it('cancels a notification whose thread opened while it was being displayed', async () => {
  const pendingPush = receivePush();
  state.activeConversationId = 'A';
  await pendingPush;
  expect(listBodies()).toEqual([]);
});

it('clears every notification of one group and none of another', async () => {
  for (const id of ['A1', 'A2', 'A3', 'B1']) {
    await tray.display({ id, conversationId: id[0], body: id });
  }
  await clearNotificationGroup(tray, 'A');
  expect(listBodies()).toEqual(['B1']);
});
