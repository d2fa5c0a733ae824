import type { Unsubscribe } from './subscription';

export interface TrayNotification {
  /** Displaying the same id again replaces the earlier notification. */
  id: string;
  /** The notification group. */
  conversationId: string;
  /** Plain text; the adapter escapes it where the platform reads HTML. */
  title: string;
  body: string;
  /** The channel's name in Android's notification settings. */
  channelName: string;
}

export type DisplayedNotification = Pick<
  TrayNotification,
  'id' | 'conversationId'
>;

export interface NotificationTray {
  display(notification: TrayNotification): Promise<void>;
  listDisplayed(): Promise<DisplayedNotification[]>;
  cancel(notificationIds: string[]): Promise<void>;
  /** Also reports the press that launched the app. */
  onPress(handler: (conversationId: string) => void): Unsubscribe;
}
