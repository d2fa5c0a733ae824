import { type App, initializeApp } from 'firebase-admin/app';

import { createId } from '../../src/domain/models/ids';
import { LOOPBACK_HOST, PROJECT_ID, type StackPorts } from './stackConfig';

/** Connects the Admin SDK to the emulators. Triggers run only for the default `projectId`. */
export const createAdminApp = (
  ports: StackPorts,
  projectId: string = PROJECT_ID,
): App => {
  process.env.METADATA_SERVER_DETECTION = 'none';
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.auth}`;
  return initializeApp({ projectId }, createId());
};
