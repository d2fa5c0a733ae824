import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

import { createNotificationTray } from './notificationTray';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  AndroidCategory: { MESSAGE: 'msg' },
  AndroidImportance: { HIGH: 4 },
  EventType: { DISMISSED: 0, PRESS: 1 },
  default: {
    cancelDisplayedNotifications: jest.fn(),
    createChannel: jest.fn(),
    displayNotification: jest.fn(),
    getDisplayedNotifications: jest.fn(),
    getInitialNotification: jest.fn(async () => null),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
  },
}));

const CONVERSATION_ID = 'bicycle_buyer';
const NATIVE_NOTIFICATION = { data: { conversationId: CONVERSATION_ID } };

const displayOn = async (os, text = 'Dobrý deň') => {
  jest.replaceProperty(Platform, 'OS', os);
  await createNotificationTray().display({
    id: 'latest',
    conversationId: CONVERSATION_ID,
    title: text,
    body: text,
    channelName: 'Správy',
  });
  return notifee.displayNotification.mock.lastCall[0];
};

const emitEvent = (source, type = EventType.PRESS) =>
  notifee[source].mock.lastCall[0]({
    type,
    detail: { notification: NATIVE_NOTIFICATION },
  });

const recordPresses = tray => {
  const conversationIds = [];
  tray.onPress(conversationId => conversationIds.push(conversationId));
  return conversationIds;
};

describe('display', () => {
  it('groups a notification by its conversation', async () => {
    expect(await displayOn('android')).toMatchObject({
      id: 'latest',
      android: { groupId: CONVERSATION_ID },
      ios: { threadId: CONVERSATION_ID },
    });
  });

  it('creates the channel that it posts to', async () => {
    const { android } = await displayOn('android');
    expect(notifee.createChannel).toHaveBeenLastCalledWith(
      expect.objectContaining({ id: android.channelId, name: 'Správy' }),
    );
  });

  it('sets the press action that opens the app', async () => {
    const { android } = await displayOn('android');
    expect(android.pressAction).toEqual({ id: 'default' });
  });

  it.each([
    ['android', '&lt;b&gt;H&amp;M&lt;/b&gt;'],
    ['ios', '<b>H&M</b>'],
  ])('keeps markup as literal text on %s', async (os, expected) => {
    expect(await displayOn(os, '<b>H&M</b>')).toMatchObject({
      title: expected,
      body: expected,
    });
  });
});

it('lists only the notifications that belong to a conversation', async () => {
  notifee.getDisplayedNotifications.mockResolvedValue([
    { id: 'local', notification: NATIVE_NOTIFICATION },
    { id: 'remote', notification: { ios: { threadId: 'sofa_buyer' } } },
    { id: 'other', notification: { ios: { threadId: '' } } },
  ]);
  expect(await createNotificationTray().listDisplayed()).toEqual([
    { id: 'local', conversationId: CONVERSATION_ID },
    { id: 'remote', conversationId: 'sofa_buyer' },
  ]);
});

it('cancels only the given notifications', async () => {
  await createNotificationTray().cancel(['local']);
  expect(notifee.cancelDisplayedNotifications).toHaveBeenCalledWith(['local']);
});

describe('onPress', () => {
  const launchByPress = async () => {
    const initial = Promise.resolve({ notification: NATIVE_NOTIFICATION });
    notifee.getInitialNotification.mockReturnValueOnce(initial);
    const tray = createNotificationTray();
    await initial;
    return tray;
  };

  it.each(['onForegroundEvent', 'onBackgroundEvent'])(
    'reports a press from %s',
    async source => {
      const presses = recordPresses(createNotificationTray());
      await emitEvent(source);
      expect(presses).toEqual([CONVERSATION_ID]);
    },
  );

  it('ignores a dismissal', async () => {
    const presses = recordPresses(createNotificationTray());
    await emitEvent('onBackgroundEvent', EventType.DISMISSED);
    expect(presses).toEqual([]);
  });

  it('reports the press that launched the app', async () => {
    expect(recordPresses(await launchByPress())).toEqual([CONVERSATION_ID]);
  });

  it('reports a launch once when it also arrives as an event', async () => {
    const tray = await launchByPress();
    await emitEvent('onBackgroundEvent');
    expect(recordPresses(tray)).toEqual([CONVERSATION_ID]);
  });

  it('does not repeat the launch for a later subscriber', async () => {
    const tray = await launchByPress();
    recordPresses(tray);
    expect(recordPresses(tray)).toEqual([]);
  });

  it('stops reporting after unsubscribing', async () => {
    const handler = jest.fn();
    const unsubscribe = createNotificationTray().onPress(handler);
    unsubscribe();
    await emitEvent('onForegroundEvent');
    expect(handler).not.toHaveBeenCalled();
  });
});
