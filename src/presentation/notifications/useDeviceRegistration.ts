import { useEffect } from 'react';

import { getFailure } from '../../domain/models/errors';
import { ACTIVE_HINT_TTL_MS } from '../../domain/notifications/device';
import { useServices } from '../context/ServicesContext';
import { useIsOnline } from '../hooks/useIsOnline';
import { useUserId } from '../store/sessionStore';
import {
  useActiveConversationStore,
  useNotificationSettingsStore,
} from './notificationStores';

const HINT_RENEWAL_INTERVAL_MS = ACTIVE_HINT_TTL_MS * 0.75;

/** Keeps this device's document current, so that the server knows where and when to push. */
export const useDeviceRegistration = (): void => {
  const { crashReporter, deviceInfo, pushChannel, repositories } =
    useServices();
  const userId = useUserId();
  const isOnline = useIsOnline();
  const notificationsEnabled = useNotificationSettingsStore(
    state => state.isEnabled,
  );
  const activeConversationId = useActiveConversationStore(
    state => state.conversationId,
  );

  useEffect(() => {
    if (!pushChannel || userId === null || !isOnline) {
      return;
    }
    let isCurrent = true;
    const saveDevice = async (): Promise<void> => {
      try {
        const [deviceId, pushToken] = await Promise.all([
          deviceInfo.getDeviceId(),
          pushChannel.register(),
        ]);
        if (isCurrent) {
          await repositories.devices.saveDevice(userId, deviceId, {
            pushToken,
            notificationsEnabled,
            activeConversationId,
          });
        }
      } catch (error) {
        // A refusal is expected when the session has ended meanwhile.
        if (getFailure(error).code === 'unknown') {
          crashReporter.reportError(error);
        }
      }
    };

    saveDevice();
    const renewalTimer =
      activeConversationId === null
        ? undefined
        : setInterval(saveDevice, HINT_RENEWAL_INTERVAL_MS);
    return () => {
      isCurrent = false;
      clearInterval(renewalTimer);
    };
  }, [
    activeConversationId,
    crashReporter,
    deviceInfo,
    isOnline,
    notificationsEnabled,
    pushChannel,
    repositories,
    userId,
  ]);
};
