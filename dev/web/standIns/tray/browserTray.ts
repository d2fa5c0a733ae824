import { create } from 'zustand';

import type {
  NotificationTray,
  TrayNotification,
} from '../../../../src/domain/ports/NotificationTray';

interface TrayState {
  notifications: TrayNotification[];
  /** A press that the app has not received yet, as on a cold start. */
  pressedConversationId: string | null;
}

const STORAGE_KEY = 'dev.notificationTray';

/** Like a phone's tray, it outlives the app. */
export const useTrayStore = create<TrayState>(() => ({
  notifications: JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '[]'),
  pressedConversationId: null,
}));

useTrayStore.subscribe(({ notifications }) =>
  localStorage.setItem(STORAGE_KEY, JSON.stringify(notifications)),
);

export const browserTray: NotificationTray = {
  display: async notification =>
    useTrayStore.setState(({ notifications }) => ({
      notifications: [
        notification,
        ...notifications.filter(({ id }) => id !== notification.id),
      ],
    })),
  listDisplayed: async () => useTrayStore.getState().notifications,
  cancel: async ids =>
    useTrayStore.setState(({ notifications }) => ({
      notifications: notifications.filter(({ id }) => !ids.includes(id)),
    })),
  onPress: handler => {
    const flushPress = (): void => {
      const { pressedConversationId } = useTrayStore.getState();
      if (pressedConversationId !== null) {
        useTrayStore.setState({ pressedConversationId: null });
        handler(pressedConversationId);
      }
    };
    flushPress();
    return useTrayStore.subscribe(flushPress);
  },
};

export const pressNotification = ({
  id,
  conversationId,
}: TrayNotification): void => {
  browserTray.cancel([id]);
  useTrayStore.setState({ pressedConversationId: conversationId });
};
