import { deleteApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { createAdminApp } from '../../../dev/stack/adminApp';
import { STACK_PORTS } from '../../../dev/stack/stackConfig';
import { createId } from '../../../src/domain/models/ids';

export const createIsolatedProjectId = () => `demo-${createId().toLowerCase()}`;

const adminApps = [];

afterEach(() =>
  Promise.all(
    adminApps.splice(0).map(async app => {
      await getFirestore(app).terminate();
      await deleteApp(app);
    }),
  ),
);

/** Returns a ServerContext over an empty database in which no trigger runs. It lasts one test. */
export const createIsolatedServer = (
  overrides = {},
  projectId = createIsolatedProjectId(),
) => {
  const app = createAdminApp(STACK_PORTS.test, projectId);
  adminApps.push(app);
  return {
    db: getFirestore(app),
    getNow: Date.now,
    model: null,
    pushSender: null,
    mediaRemover: null,
    ...overrides,
  };
};
