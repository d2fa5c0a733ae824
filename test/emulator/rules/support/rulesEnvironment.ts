import { readFileSync } from 'node:fs';
import path from 'node:path';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { deleteApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { createAdminApp } from '../../../../dev/stack/adminApp';
import { LOOPBACK_HOST, STACK_PORTS } from '../../../../dev/stack/stackConfig';
import { PROJECT_ROOT } from '../../../../scripts/projectPaths';
import { createIsolatedProjectId } from '../../support/isolatedServer';

/** A member's name is also their uid. */
const MEMBERS = [
  'stranger',
  'owner',
  'otherParty',
  'moderator',
  'demotedModerator',
];
export const ALL_ACTORS = ['guest', ...MEMBERS];

const TOKEN_CLAIMS = {
  moderator: { moderator: true },
  demotedModerator: { moderator: true },
};

export const buildUserDocument = (overrides = {}) => ({
  displayName: 'Jana',
  createdAt: new Date(),
  ...overrides,
});

const USER_DOCUMENTS = {
  ...Object.fromEntries(
    MEMBERS.map(userId => [`users/${userId}`, buildUserDocument()]),
  ),
  'users/moderator': buildUserDocument({ role: 'moderator' }),
};

const clients = new Map();
let environment;
let adminApp;

export const createClient = (userId, claims) =>
  environment.authenticatedContext(userId, claims).firestore();

/** Returns the Firestore client of 'guest' or of any uid. */
export const getClient = actor => {
  if (!clients.has(actor)) {
    clients.set(
      actor,
      actor === 'guest'
        ? environment.unauthenticatedContext().firestore()
        : createClient(actor, TOKEN_CLAIMS[actor]),
    );
  }
  return clients.get(actor);
};

/** Replaces documents as the server does, without the rules. */
export const storeDocuments = fieldsByPath => {
  const db = getFirestore(adminApp);
  const batch = db.batch();
  for (const [documentPath, fields] of Object.entries(fieldsByPath)) {
    batch.set(db.doc(documentPath), fields);
  }
  return batch.commit();
};

/** The member's client keeps its valid token. */
export const markUserDeleted = userId =>
  storeDocuments({ [`users/${userId}`]: { deleted: true } });

/** Gives the test file its own project. Each test starts with the members and `fieldsByPath`. */
export const setUpRulesEnvironment = (fieldsByPath = {}) => {
  beforeAll(async () => {
    // The SDK logs every denied write as a warning.
    setLogLevel('silent');
    const projectId = createIsolatedProjectId();
    adminApp = createAdminApp(STACK_PORTS.test, projectId);
    environment = await initializeTestEnvironment({
      projectId,
      firestore: {
        host: LOOPBACK_HOST,
        port: STACK_PORTS.test.firestore,
        rules: readFileSync(path.join(PROJECT_ROOT, 'firestore.rules'), 'utf8'),
      },
    });
  });
  beforeEach(() => storeDocuments({ ...USER_DOCUMENTS, ...fieldsByPath }));
  afterEach(() => environment.clearFirestore());
  afterAll(async () => {
    await environment.cleanup();
    await getFirestore(adminApp).terminate();
    await deleteApp(adminApp);
  });
};
