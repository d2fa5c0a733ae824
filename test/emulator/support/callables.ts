import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  getAuth,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import {
  connectFunctionsEmulator,
  getFunctions,
  httpsCallable,
} from 'firebase/functions';
import { deleteApp as deleteAdminApp } from 'firebase-admin/app';
import { getAuth as getAdminAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createAdminApp } from '../../../dev/stack/adminApp';
import {
  LOOPBACK_HOST,
  PROJECT_ID,
  STACK_PORTS,
} from '../../../dev/stack/stackConfig';
import { FUNCTIONS_REGION } from '../../../src/domain/models/callables/contract';
import { createId } from '../../../src/domain/models/ids';

const PORTS = STACK_PORTS.test;

const adminApp = createAdminApp(PORTS);
const clientApps = [];

/** The Admin SDK on the test stack's own project, where callables and triggers run. */
export const stackDb = getFirestore(adminApp);
export const stackAuth = getAdminAuth(adminApp);

afterAll(async () => {
  await Promise.all(clientApps.map(app => deleteApp(app)));
  await stackDb.terminate();
  await deleteAdminApp(adminApp);
});

const createClient = () => {
  const app = initializeApp(
    { projectId: PROJECT_ID, apiKey: 'emulator' },
    createId(),
  );
  clientApps.push(app);
  const auth = getAuth(app);
  connectAuthEmulator(auth, `http://${LOOPBACK_HOST}:${PORTS.auth}`, {
    disableWarnings: true,
  });
  const functions = getFunctions(app, FUNCTIONS_REGION);
  connectFunctionsEmulator(functions, LOOPBACK_HOST, PORTS.functions);

  /**
   * Resolves to `{ response }`, or to `{ failureCode, retryAt }` for a DomainError.
   * Any other error rejects. `request` is sent without validation.
   */
  const call = async (contract, request) => {
    try {
      const { data } = await httpsCallable(functions, contract.name)(request);
      return { response: contract.responseSchema.parse(data) };
    } catch (error) {
      if (!error.details?.code) {
        throw error;
      }
      return {
        failureCode: error.details.code,
        retryAt: error.details.retryAt ?? undefined,
      };
    }
  };
  return { auth, call };
};

export const createGuest = async () => ({
  userId: null,
  call: createClient().call,
});

const createSignedInUser = async (userFields, customClaims) => {
  const userId = createId();
  const email = `${userId.toLowerCase()}@example.test`;
  const password = createId();
  await stackAuth.createUser({ uid: userId, email, password });
  await stackAuth.setCustomUserClaims(userId, customClaims);
  await stackDb
    .doc(`users/${userId}`)
    .set({ displayName: 'Test Member', createdAt: new Date(), ...userFields });
  const { auth, call } = createClient();
  await signInWithEmailAndPassword(auth, email, password);
  return { userId, email, password, call };
};

export const createMember = () => createSignedInUser({}, null);

export const createModerator = () =>
  createSignedInUser({ role: 'moderator' }, { moderator: true });

/** The ID token still has the moderator claim; the user document has no role. */
export const createDemotedModerator = () =>
  createSignedInUser({}, { moderator: true });

/** The Auth user and the ID token are still valid; the user document is deleted. */
export const createDeletedMember = async () => {
  const member = await createMember();
  await stackDb.doc(`users/${member.userId}`).set({ deleted: true });
  return member;
};
