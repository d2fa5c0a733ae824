import { create } from 'zustand';

import type {
  NotificationTray,
  TrayNotification,
} from '../../../../src/domain/ports/NotificationTray';

export const useTrayStore = create<{ notifications: TrayNotification[] }>(
  () => ({ notifications: [] }),
);

export const browserTray: NotificationTray = {
  display: async notification =>
    useTrayStore.setState(({ notifications }) => ({
      notifications: [
        ...notifications.filter(({ id }) => id !== notification.id),
        notification,
      ],
    })),
  listDisplayed: async () => useTrayStore.getState().notifications,
  cancel: async ids =>
    useTrayStore.setState(({ notifications }) => ({
      notifications: notifications.filter(({ id }) => !ids.includes(id)),
    })),
  onPress: () => () => {},
};
