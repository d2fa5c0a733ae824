import type { Firestore } from 'firebase/firestore';

import type { DeviceRepository } from '../../domain/repository/DeviceRepository';

export const createDeviceRepository = (
  _db: Firestore,
): DeviceRepository => ({});
