import { deleteApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import sharp from 'sharp';

import { createAdminApp } from '../../../dev/stack/adminApp';
import { getStandInUrl, STACK_PORTS } from '../../../dev/stack/stackConfig';
import { createLocalMediaStore } from '../../../dev/standIns/media/localMediaStore';
import { createId } from '../../../src/domain/models/ids';
import { buildSearchFields } from '../../../src/domain/search/plan/searchFields';
import { buildListingDocument } from '../../support/listingBuilders';

/** Returns a word that no other test's listing has, for searches in the shared database. */
export const createUniqueWord = () =>
  `${createId().replace(/\d/g, 'x').slice(0, 9)}q`.toLowerCase();

/** Arranges data with the Admin SDK, and removes its members' listings afterwards. */
export const createTestBackend = () => {
  const app = createAdminApp(STACK_PORTS.test);
  const db = getFirestore(app);
  const auth = getAuth(app);
  const mediaStore = createLocalMediaStore(getStandInUrl(STACK_PORTS.test));
  const memberIds = [];

  const createMember = async ({
    displayName = 'Jana Testová',
    ...userFields
  } = {}) => {
    const userId = createId();
    const credentials = {
      email: `${userId.toLowerCase()}@example.test`,
      password: createId(),
    };
    await auth.createUser({ uid: userId, ...credentials });
    if (userFields.role === 'moderator') {
      await auth.setCustomUserClaims(userId, { moderator: true });
    }
    await db
      .doc(`users/${userId}`)
      .set({ displayName, createdAt: new Date(), ...userFields });
    memberIds.push(userId);
    return { userId, displayName, ...credentials };
  };

  const createListing = async (seller, overrides = {}) => {
    const id = createId();
    const fields = buildListingDocument({
      sellerId: seller.userId,
      title: `Stolná lampa ${createUniqueWord()}`,
      description: 'Plne funkčná, osobný odber.',
      category: 'furniture',
      ...overrides,
    });
    const bytes = await sharp({
      create: { width: 400, height: 300, channels: 3, background: 'teal' },
    })
      .jpeg()
      .toBuffer();
    await Promise.all(
      fields.photoIds.map(photoId => mediaStore.put(id, { photoId, bytes })),
    );
    await db
      .doc(`listings/${id}`)
      .set({ ...fields, search: buildSearchFields(fields) });
    return { id, ...fields };
  };

  const dispose = async () => {
    // The emulator scans every listing for each query, so leftovers slow later tests.
    for (const userId of memberIds) {
      const listings = await db
        .collection('listings')
        .where('sellerId', '==', userId)
        .get();
      await Promise.all(listings.docs.map(listing => listing.ref.delete()));
    }
    await db.terminate();
    await deleteApp(app);
  };

  return { db, auth, mediaStore, createMember, createListing, dispose };
};
