import notifee, {
  AndroidCategory,
  AndroidImportance,
  type Event,
  EventType,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import type { NotificationTray } from '../domain/ports/NotificationTray';

const CHANNEL_ID = 'messages';

/** Android renders a notification's title and body as HTML; iOS shows them as they are. */
const escapeText = (text: string): string =>
  Platform.OS === 'android'
    ? text
        .replaceAll('&', '&amp;')
        .replaceAll('<', '&lt;')
        .replaceAll('>', '&gt;')
    : text;

/** A remote notification that iOS displayed itself may carry only the thread id. */
const getConversationId = (notification?: Notification): string | undefined =>
  notification?.data?.conversationId?.toString() ?? notification?.ios?.threadId;

const displayNotification: NotificationTray['display'] = async ({
  id,
  conversationId,
  title,
  body,
  channelName,
}) => {
  // Creating an existing channel updates its name to the current language.
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.displayNotification({
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: { conversationId },
    android: {
      channelId: CHANNEL_ID,
      groupId: conversationId,
      category: AndroidCategory.MESSAGE,
      smallIcon: 'ic_notification',
      showTimestamp: true,
      // Without a press action, a press does not open the app.
      pressAction: { id: 'default' },
    },
    ios: { threadId: conversationId, sound: 'default' },
  });
};

const listDisplayed: NotificationTray['listDisplayed'] = async () => {
  const displayed = await notifee.getDisplayedNotifications();
  return displayed.flatMap(({ id, notification }) => {
    const conversationId = getConversationId(notification);
    return id && conversationId ? [{ id, conversationId }] : [];
  });
};

/** Buffers the latest press until a handler subscribes, as on a cold start. */
const listenForPresses = (): NotificationTray['onPress'] => {
  const handlers = new Set<(conversationId: string) => void>();
  let bufferedConversationId: string | undefined;

  const flushPress = (): void => {
    const conversationId = bufferedConversationId;
    if (conversationId && handlers.size > 0) {
      bufferedConversationId = undefined;
      handlers.forEach(handler => handler(conversationId));
    }
  };
  const reportPress = (notification?: Notification): void => {
    bufferedConversationId = getConversationId(notification);
    flushPress();
  };
  const handleEvent = async ({ type, detail }: Event): Promise<void> => {
    if (type === EventType.PRESS) {
      reportPress(detail.notification);
    }
  };

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  notifee
    .getInitialNotification()
    .then(initial => initial && reportPress(initial.notification));

  return handler => {
    handlers.add(handler);
    flushPress();
    return () => {
      handlers.delete(handler);
    };
  };
};

/** Call it once while the entry module loads: Notifee needs its background handler by then. */
export const createNotificationTray = (): NotificationTray => ({
  display: displayNotification,
  listDisplayed,
  cancel: notificationIds =>
    notifee.cancelDisplayedNotifications(notificationIds),
  onPress: listenForPresses(),
});
