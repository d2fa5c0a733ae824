import { useMutation } from '@tanstack/react-query';

import { useLocateDevice } from '../../../hooks/useLocateDevice';
import { useDeviceLocationStore } from '../../../store/locationStore';

export interface OriginRequest {
  /** False once the system prompt has been answered. */
  isAvailable: boolean;
  isPending: boolean;
  /** Resolves to whether the device was located. */
  requestOrigin(): Promise<boolean>;
}

/** Asks for the device location when a distance is first needed. */
export const useOriginRequest = (): OriginRequest => {
  const permission = useDeviceLocationStore(state => state.permission);
  const locateDevice = useLocateDevice();
  const { mutateAsync, isIdle, isPending } = useMutation({
    mutationFn: async () => (await locateDevice('request')).location !== null,
  });
  return {
    // On Android the permission is still `requestable` after the first refusal.
    isAvailable: isPending || (isIdle && permission === 'requestable'),
    isPending,
    requestOrigin: mutateAsync,
  };
};
