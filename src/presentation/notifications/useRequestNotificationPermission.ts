import { useCallback } from 'react';

import { useServices } from '../context/ServicesContext';
import { useNotificationSettingsStore } from './notificationStores';

/** Returns a function that shows the system prompt at most once for each member. */
export const useRequestNotificationPermission = (): (() => void) => {
  const { crashReporter, permissions } = useServices();
  return useCallback(() => {
    const { isEnabled, hasRequestedPermission } =
      useNotificationSettingsStore.getState();
    if (isEnabled && !hasRequestedPermission) {
      useNotificationSettingsStore.setState({ hasRequestedPermission: true });
      permissions.request('notifications').catch(crashReporter.reportError);
    }
  }, [crashReporter, permissions]);
};
