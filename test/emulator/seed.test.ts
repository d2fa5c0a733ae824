import { deleteApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { seedProject } from '../../dev/seed/seedEmulators';
import { createAdminApp } from '../../dev/stack/adminApp';
import { STACK_PORTS } from '../../dev/stack/stackConfig';
import { createIsolatedProjectId } from './support/isolatedServer';

let app;
let db;
let mediaStore;

beforeEach(() => {
  app = createAdminApp(STACK_PORTS.test, createIsolatedProjectId());
  db = getFirestore(app);
  mediaStore = { put: jest.fn() };
});

afterEach(async () => {
  await db.terminate();
  await deleteApp(app);
});

test('stores a file for every photo of every listing', async () => {
  await seedProject(app, mediaStore);

  const { docs } = await db.collection('listings').get();
  const storedIds = mediaStore.put.mock.calls.map(([, file]) => file.photoId);
  expect(docs).toHaveLength(109);
  expect(storedIds.sort()).toEqual(
    docs.flatMap(listing => listing.get('photoIds')).sort(),
  );
});

test('gives the moderator both the claim and the role', async () => {
  await seedProject(app, mediaStore);

  const { customClaims } = await getAuth(app).getUser('moderator');
  expect(customClaims).toEqual({ moderator: true });
  expect((await db.doc('users/moderator').get()).get('role')).toBe('moderator');
});

test('finishes after an interrupted run', async () => {
  const failingStore = { put: () => Promise.reject(new Error('interrupted')) };
  await expect(seedProject(app, failingStore)).rejects.toThrow('interrupted');

  await seedProject(app, mediaStore);

  expect((await db.collection('listings').get()).size).toBe(109);
});

test('keeps changed data on a second run', async () => {
  await seedProject(app, mediaStore);
  await db.doc('listings/sofa').update({ status: 'sold' });

  await seedProject(app, mediaStore);

  expect((await db.doc('listings/sofa').get()).get('status')).toBe('sold');
});
