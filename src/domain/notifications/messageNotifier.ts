import type { SeenTimes } from '../chat/countUnread';
import type {
  NotificationTray,
  TrayNotification,
} from '../ports/NotificationTray';
import type { PushMessage } from '../ports/PushChannel';

export interface NotifierState {
  userId: string | null;
  isEnabled: boolean;
  activeConversationId: string | null;
  seenTimes: SeenTimes;
}

export type NotificationContent = Omit<
  TrayNotification,
  'id' | 'conversationId'
>;

interface NotifierDependencies {
  tray: NotificationTray;
  getState(): NotifierState;
  formatContent(message: PushMessage): NotificationContent;
}

/** Also removes notifications that the operating system displayed under ids of its own. */
export const clearNotificationGroup = async (
  tray: NotificationTray,
  conversationId: string,
): Promise<void> => {
  const notificationIds = (await tray.listDisplayed())
    .filter(notification => notification.conversationId === conversationId)
    .map(notification => notification.id);
  if (notificationIds.length > 0) {
    await tray.cancel(notificationIds);
  }
};

export const clearAllNotifications = async (
  tray: NotificationTray,
): Promise<void> => {
  const notifications = await tray.listDisplayed();
  await tray.cancel(notifications.map(notification => notification.id));
};

const shouldNotify = (message: PushMessage, state: NotifierState): boolean =>
  message.recipientId === state.userId &&
  state.isEnabled &&
  message.conversationId !== state.activeConversationId &&
  message.sentAt > (state.seenTimes[message.conversationId] ?? 0);

/** Returns the handler for pushes, which may arrive twice or out of order. */
export const createMessageNotifier = ({
  tray,
  getState,
  formatContent,
}: NotifierDependencies): ((message: PushMessage) => Promise<void>) => {
  const notifiedTimes = new Map<string, number>();
  return async message => {
    const { conversationId, sentAt } = message;
    const isNewest = sentAt > (notifiedTimes.get(conversationId) ?? 0);
    if (!isNewest || !shouldNotify(message, getState())) {
      return;
    }
    notifiedTimes.set(conversationId, sentAt);
    await tray.display({
      // One id for the conversation, so that this message replaces the earlier one.
      id: conversationId,
      conversationId,
      ...formatContent(message),
    });
    // The member may have opened the thread or signed out during `display`.
    if (!shouldNotify(message, getState())) {
      await tray.cancel([conversationId]);
    }
  };
};
