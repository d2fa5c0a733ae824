import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  where,
  writeBatch,
} from 'firebase/firestore';

import { LIMITS } from '../../../src/domain/models/limits';
import {
  isPublicStatus,
  LISTING_STATUSES,
} from '../../../src/domain/models/listing';
import {
  buildNewListing,
  buildOwnerListing,
  buildOwnerPhotoIds,
  READERS_BY_STATUS,
} from './support/listingFixtures';
import {
  ALL_ACTORS,
  getClient,
  setUpRulesEnvironment,
  storeDocuments,
} from './support/rulesEnvironment';
import {
  buildMaximumRows,
  buildMinimumRows,
  describeAccess,
  describeVerdicts,
} from './support/ruleTables';

const buildPhoto = (listingId, photoId, overrides = {}) => ({
  listingId,
  path: `${listingId}/${photoId}`,
  width: 1200,
  height: 900,
  order: 0,
  ...overrides,
});

setUpRulesEnvironment({
  'listings/bike': buildOwnerListing({
    photoIds: ['owner_cover', 'owner_side'],
  }),
  'photos/owner_cover': buildPhoto('bike', 'owner_cover'),
  'photos/owner_removed': buildPhoto('bike', 'owner_removed'),
});

const savePhoto = (db, listingId, photoId, overrides = {}) =>
  setDoc(doc(db, 'photos', photoId), buildPhoto(listingId, photoId, overrides));

describe.each(LISTING_STATUSES)('while the listing is %s', status => {
  beforeEach(() =>
    storeDocuments({
      'listings/bike': buildOwnerListing({ status, photoIds: ['owner_cover'] }),
    }),
  );

  describeAccess('getting its photo', READERS_BY_STATUS[status], db =>
    getDoc(doc(db, 'photos/owner_cover')),
  );
  describeAccess(
    'updating its photo',
    isPublicStatus(status) ? ['owner'] : [],
    db => savePhoto(db, 'bike', 'owner_cover', { width: 800 }),
  );
});

describeAccess("querying a public listing's photos", ALL_ACTORS, db =>
  getDocs(query(collection(db, 'photos'), where('listingId', '==', 'bike'))),
);
describeAccess('querying all photos', ['moderator'], db =>
  getDocs(collection(db, 'photos')),
);
describeAccess('creating a photo', ['owner'], db =>
  savePhoto(db, 'bike', 'owner_side', { order: 1 }),
);
describeAccess('deleting a photo that left its listing', ['owner'], db =>
  deleteDoc(doc(db, 'photos/owner_removed')),
);
describeAccess('deleting a missing photo', ['owner'], db =>
  deleteDoc(doc(db, 'photos/owner_missing')),
);
describeAccess('deleting a photo that its listing uses', [], db =>
  deleteDoc(doc(db, 'photos/owner_cover')),
);
describeAccess(
  'adding a photo that the listing does not name',
  [],
  (db, actor) => savePhoto(db, 'bike', `${actor}_extra`),
);

describeVerdicts(
  'photo fields',
  overrides => savePhoto(getClient('owner'), 'bike', 'owner_cover', overrides),
  [
    ...buildMaximumRows('a width', LIMITS.photoMaxSidePixels, width => ({
      width,
    })),
    ...buildMaximumRows('a height', LIMITS.photoMaxSidePixels, height => ({
      height,
    })),
    ...buildMinimumRows('a width', 1, width => ({ width })),
    ['denies', "an order that differs from the listing's", { order: 1 }],
    ['denies', 'another path', { path: 'sofa/stranger_cover' }],
    ['denies', 'an unknown field', { lat: 49.2231 }],
  ],
);

test('a photo cannot be created without its listing', async () => {
  await assertFails(savePhoto(getClient('owner'), 'missing', 'owner_new'));
});

test('a photo cannot move to another listing', async () => {
  await storeDocuments({
    'listings/sofa': buildOwnerListing({ photoIds: ['owner_cover'] }),
  });
  await assertFails(savePhoto(getClient('owner'), 'sofa', 'owner_cover'));
});

describe('a batch with the maximum photo count', () => {
  const PHOTO_IDS = buildOwnerPhotoIds(LIMITS.maxPhotoCount);

  const createPhotoBatch = (db, photoIds) => {
    const batch = writeBatch(db);
    photoIds.forEach((photoId, order) =>
      batch.set(
        doc(db, 'photos', photoId),
        buildPhoto('sofa', photoId, { order }),
      ),
    );
    return batch;
  };

  const publishListing = db =>
    createPhotoBatch(db, PHOTO_IDS)
      .set(doc(db, 'listings/sofa'), buildNewListing({ photoIds: PHOTO_IDS }))
      .commit();

  const createEditBatch = (db, photoIds) =>
    createPhotoBatch(db, photoIds).update(doc(db, 'listings/sofa'), {
      photoIds,
      updatedAt: serverTimestamp(),
    });

  test('publishes a listing', async () => {
    await assertSucceeds(publishListing(getClient('owner')));
  });

  test('reorders every photo', async () => {
    const db = getClient('owner');
    await publishListing(db);
    await assertSucceeds(
      createEditBatch(db, [...PHOTO_IDS].reverse()).commit(),
    );
  });

  test('replaces every photo', async () => {
    const db = getClient('owner');
    await publishListing(db);
    const batch = createEditBatch(
      db,
      buildOwnerPhotoIds(LIMITS.maxPhotoCount, 'replacement'),
    );
    PHOTO_IDS.forEach(photoId => batch.delete(doc(db, 'photos', photoId)));
    await assertSucceeds(batch.commit());
  });
});
