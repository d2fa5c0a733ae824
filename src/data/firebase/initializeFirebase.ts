import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { type Auth, initializeAuth, type Persistence } from 'firebase/auth';
import {
  type Firestore,
  initializeFirestore,
  memoryLocalCache,
} from 'firebase/firestore';
import { type Functions, getFunctions } from 'firebase/functions';

import { FUNCTIONS_REGION } from '../../domain/models/callables/contract';

export interface FirebaseClients {
  auth: Auth;
  db: Firestore;
  functions: Functions;
}

export const initializeFirebase = (
  options: FirebaseOptions,
  persistence: Persistence,
): FirebaseClients => {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence }),
    // The SDK has no disk cache on React Native. The outbox and the query cache replace it.
    db: initializeFirestore(app, { localCache: memoryLocalCache() }),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
};
