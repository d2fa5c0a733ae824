export const useNotifications = (): void => {};
