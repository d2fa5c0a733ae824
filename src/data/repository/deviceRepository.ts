import {
  deleteDoc,
  doc,
  type Firestore,
  serverTimestamp,
  setDoc,
} from 'firebase/firestore';

import type { DeviceRepository } from '../../domain/repository/DeviceRepository';
import { throwDomainError } from '../firebase/firebaseErrors';

export const createDeviceRepository = (db: Firestore): DeviceRepository => ({
  saveDevice: (userId, deviceId, device) =>
    setDoc(doc(db, 'users', userId, 'devices', deviceId), {
      ...device,
      updatedAt: serverTimestamp(),
    }).catch(throwDomainError),
  removeDevice: (userId, deviceId) =>
    deleteDoc(doc(db, 'users', userId, 'devices', deviceId)).catch(
      throwDomainError,
    ),
});
