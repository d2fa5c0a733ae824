import { subMonths } from 'date-fns';
import { type App, deleteApp } from 'firebase-admin/app';
import { type Auth, getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import type { MediaStore } from '../../src/domain/ports/MediaStore';
import { createAdminApp } from '../stack/adminApp';
import { getStandInUrl, type StackPorts } from '../stack/stackConfig';
import { createLocalMediaStore } from '../standIns/media/localMediaStore';
import { SEED_ACCOUNTS, type SeedAccount } from './accounts';
import { buildCharityDocuments } from './charityRounds';
import { buildConversationDocuments } from './conversations';
import {
  buildListingDocuments,
  readSeedListings,
  type SeedListing,
} from './listings';
import { loadPicture } from './pictures';
import { buildReportDocuments } from './reports';
import type { SeedDocument } from './seedDocument';

/** Account deletion keeps the user document, so this one exists once the seed is complete. */
const SEED_MARKER_PATH = `users/${SEED_ACCOUNTS.moderator.userId}`;

const ensureAuthUser = async (
  auth: Auth,
  { userId, email, password, isModerator }: SeedAccount,
): Promise<void> => {
  const { users } = await auth.getUsers([{ uid: userId }]);
  if (users.length === 0) {
    await auth.createUser({ uid: userId, email, password });
  }
  if (isModerator) {
    await auth.setCustomUserClaims(userId, { moderator: true });
  }
};

const buildUserDocuments = (now: number): SeedDocument[] =>
  Object.values(SEED_ACCOUNTS).map(
    ({ userId, displayName, isModerator }, index, accounts) => ({
      path: `users/${userId}`,
      fields: {
        displayName,
        createdAt: subMonths(now, accounts.length - index),
        ...(isModerator && { role: 'moderator' }),
      },
    }),
  );

const uploadPhotos = async (
  mediaStore: MediaStore,
  listing: SeedListing,
): Promise<void> => {
  for (const { photoId, picture } of listing.photos) {
    await mediaStore.put(listing.id, {
      photoId,
      bytes: await loadPicture(picture),
    });
  }
};

/**
 * Seeds once. The Auth users and photos are idempotent and the documents follow
 * in one atomic batch, so the next call finishes an interrupted one.
 */
export const seedProject = async (
  app: App,
  mediaStore: MediaStore,
): Promise<void> => {
  const db = getFirestore(app);
  if ((await db.doc(SEED_MARKER_PATH).get()).exists) {
    return;
  }
  const now = Date.now();
  const listings = readSeedListings(now);
  await Promise.all(
    Object.values(SEED_ACCOUNTS).map(account =>
      ensureAuthUser(getAuth(app), account),
    ),
  );
  await Promise.all(listings.map(listing => uploadPhotos(mediaStore, listing)));

  const documents = [
    ...buildUserDocuments(now),
    ...listings.flatMap(buildListingDocuments),
    ...buildConversationDocuments(listings, now),
    ...buildReportDocuments(now),
    ...buildCharityDocuments(now),
  ];
  const batch = db.batch();
  documents.forEach(({ path, fields }) => batch.set(db.doc(path), fields));
  await batch.commit();
};

export const seedEmulators = async (ports: StackPorts): Promise<void> => {
  const app = createAdminApp(ports);
  try {
    await seedProject(app, createLocalMediaStore(getStandInUrl(ports)));
  } finally {
    await getFirestore(app).terminate();
    await deleteApp(app);
  }
};
