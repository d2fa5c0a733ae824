import { z } from 'zod';
import { create } from 'zustand';

import { type Town, townSchema } from '../../domain/models/place';
import type { PermissionStatus } from '../../domain/ports/devicePorts';
import { createPersistedStore } from './persistedStore';

export const useChosenTownStore = createPersistedStore<{
  chosenTown: Town | null;
}>({
  key: 'tumas.chosenTown',
  version: 1,
  schema: z.object({ chosenTown: townSchema.nullable() }),
  initialState: { chosenTown: null },
  isPrivate: true,
});

interface DeviceLocationState {
  permission: PermissionStatus;
  /** The device's position under the name of the nearest town. Null abroad. Never saved. */
  deviceLocation: Town | null;
}

export const useDeviceLocationStore = create<DeviceLocationState>(() => ({
  permission: 'requestable',
  deviceLocation: null,
}));

/** Returns the point that distances are measured from: the device, else the chosen town. */
export const useOrigin = (): Town | null => {
  const deviceLocation = useDeviceLocationStore(state => state.deviceLocation);
  const chosenTown = useChosenTownStore(state => state.chosenTown);
  return deviceLocation ?? chosenTown;
};
