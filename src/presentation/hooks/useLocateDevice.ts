import { useCallback } from 'react';

import type { Town } from '../../domain/models/place';
import { findNearestTown, isInSlovakia } from '../../domain/places/towns';
import { type Services, useServices } from '../context/ServicesContext';
import { useDeviceLocationStore } from '../store/locationStore';

export type LocationProblem = 'denied' | 'failed' | 'abroad';

export type LocationResult =
  | { location: Town; problem: null }
  | { location: null; problem: LocationProblem };

const readLocation = async (
  locator: Services['locator'],
): Promise<LocationResult> => {
  const position = await locator.getPosition().catch(() => null);
  if (!position) {
    return { location: null, problem: 'failed' };
  }
  return isInSlovakia(position)
    ? { location: { ...findNearestTown(position), ...position }, problem: null }
    : { location: null, problem: 'abroad' };
};

/** Returns a function that updates the device location. Only `request` may show the system prompt. */
export const useLocateDevice = (): ((
  permissionMode: 'check' | 'request',
) => Promise<LocationResult>) => {
  const { permissions, locator } = useServices();
  return useCallback(
    async permissionMode => {
      const permission = await permissions[permissionMode]('location');
      useDeviceLocationStore.setState({ permission });
      const result: LocationResult =
        permission === 'granted'
          ? await readLocation(locator)
          : { location: null, problem: 'denied' };
      // After a timeout, the last position is still the best one.
      if (result.problem !== 'failed') {
        useDeviceLocationStore.setState({ deviceLocation: result.location });
      }
      return result;
    },
    [permissions, locator],
  );
};
