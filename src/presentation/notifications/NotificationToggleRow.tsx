export const NotificationToggleRow = (): null => null;
