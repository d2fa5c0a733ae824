import { onlineManager } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useServices } from '../context/ServicesContext';
import { getUserId } from '../store/sessionStore';

const REMOVAL_TIMEOUT_MS = 5000;

/**
 * Returns a function that removes this device's document; call it before signing
 * out. It never rejects: if the document stays, the device still drops every
 * push that is not for the signed-in member.
 */
export const useUnregisterDevice = (): (() => Promise<void>) => {
  const { deviceInfo, repositories } = useServices();
  return useCallback(async () => {
    const userId = getUserId();
    if (userId === null || !onlineManager.isOnline()) {
      return;
    }
    const removal = deviceInfo
      .getDeviceId()
      .then(deviceId => repositories.devices.removeDevice(userId, deviceId));
    await Promise.race([
      Promise.allSettled([removal]),
      new Promise<void>(resolve => setTimeout(resolve, REMOVAL_TIMEOUT_MS)),
    ]);
  }, [deviceInfo, repositories]);
};
