import type { FirebaseOptions } from 'firebase/app';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import type { FirebaseClients } from '../src/data/firebase/initializeFirebase';
import type { OperatorLinks } from '../src/presentation/context/ServicesContext';
import {
  LOOPBACK_HOST,
  PROJECT_ID,
  type StackPorts,
} from './stack/stackConfig';

export const DEV_FIREBASE_OPTIONS: FirebaseOptions = {
  projectId: PROJECT_ID,
  apiKey: 'demo-api-key',
};

export const DEV_LINKS: OperatorLinks = {
  termsUrl: 'https://tumas.example/podmienky',
  privacyUrl: 'https://tumas.example/sukromie',
  contactUrl: 'https://tumas.example/kontakt',
};

export const connectEmulators = (
  { auth, db, functions }: FirebaseClients,
  ports: StackPorts,
): void => {
  connectAuthEmulator(auth, `http://${LOOPBACK_HOST}:${ports.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(db, LOOPBACK_HOST, ports.firestore);
  connectFunctionsEmulator(functions, LOOPBACK_HOST, ports.functions);
};
