import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { addHours } from 'date-fns';
import {
  deleteDoc,
  deleteField,
  doc,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';

import { getNextStatuses } from '../../../src/domain/listings/statusTransitions';
import {
  isPublicStatus,
  LISTING_STATUSES,
} from '../../../src/domain/models/listing';
import { LISTING_FIELD_ROWS } from './support/listingFieldRows';
import { buildNewListing, buildOwnerListing } from './support/listingFixtures';
import {
  buildUserDocument,
  getClient,
  setUpRulesEnvironment,
  storeDocuments,
} from './support/rulesEnvironment';
import { describeAccess, describeVerdicts } from './support/ruleTables';

const LISTING_PATH = 'listings/bike';

setUpRulesEnvironment({
  [LISTING_PATH]: buildOwnerListing({ search: { keys: ['key'] } }),
});

const publishListing = (db, overrides = {}) =>
  setDoc(doc(db, 'listings/sofa'), buildNewListing(overrides));

const updateListing = (db, fields) =>
  updateDoc(doc(db, LISTING_PATH), { updatedAt: serverTimestamp(), ...fields });

const updateListingInStatus = async (status, fields) => {
  await storeDocuments({ [LISTING_PATH]: buildOwnerListing({ status }) });
  await updateListing(getClient('owner'), fields);
};

describeAccess("publishing in the owner's name", ['owner'], (db, actor) =>
  publishListing(db, { photoIds: [`${actor}_photo`] }),
);
describeAccess('replaying a create', [], db =>
  setDoc(doc(db, LISTING_PATH), buildNewListing()),
);
describeAccess('editing', ['owner'], (db, actor) =>
  updateListing(db, { photoIds: [`${actor}_photo`] }),
);
describeAccess('marking as sold', ['owner'], db =>
  updateListing(db, { status: 'sold' }),
);
describeAccess('hiding', [], db => updateListing(db, { status: 'hidden' }));
describeAccess('deleting the document', [], db =>
  deleteDoc(doc(db, LISTING_PATH)),
);

describeVerdicts(
  'a new listing',
  overrides => publishListing(getClient('owner'), overrides),
  [
    ...LISTING_FIELD_ROWS,
    ...['draft', 'reserved', 'sold', 'hidden', 'deleted'].map(status => [
      'denies',
      `status ${status}`,
      { status },
    ]),
  ],
);

describeVerdicts(
  'an edit',
  fields => updateListing(getClient('owner'), fields),
  [
    ...LISTING_FIELD_ROWS,
    ['denies', 'a renewed createdAt', { createdAt: serverTimestamp() }],
    ['denies', 'a removed field', { description: deleteField() }],
    ['denies', 'removed search fields', { search: deleteField() }],
    [
      'denies',
      'a simultaneous status change',
      { status: 'sold', priceCents: 1 },
    ],
  ],
);

describeVerdicts(
  'an edit, by status',
  status => updateListingInStatus(status, { priceCents: 100 }),
  LISTING_STATUSES.map(status => [
    isPublicStatus(status) ? 'allows' : 'denies',
    status,
    status,
  ]),
);

describeVerdicts(
  "the owner's status change",
  (from, to) => updateListingInStatus(from, { status: to }),
  LISTING_STATUSES.flatMap(from =>
    LISTING_STATUSES.filter(to => to !== from).map(to => [
      getNextStatuses('owner', from).includes(to) ? 'allows' : 'denies',
      `${from} to ${to}`,
      from,
      to,
    ]),
  ),
);

test('a moderator cannot restore a listing directly', async () => {
  await storeDocuments({
    [LISTING_PATH]: buildOwnerListing({ status: 'hidden' }),
  });
  await assertFails(
    updateListing(getClient('moderator'), { status: 'active' }),
  );
});

test('an identical create is denied the second time', async () => {
  const overrides = { photoIds: ['owner_photo'] };
  await publishListing(getClient('owner'), overrides);
  await assertFails(publishListing(getClient('owner'), overrides));
});

test('an account without a user document cannot publish', async () => {
  await assertFails(
    publishListing(getClient('newUser'), {
      sellerId: 'newUser',
      photoIds: ['newUser_a'],
    }),
  );
});

describe('listingsPausedUntil', () => {
  const pauseOwner = hours =>
    storeDocuments({
      'users/owner': buildUserDocument({
        listingsPausedUntil: addHours(Date.now(), hours),
      }),
    });

  test('denies a new listing while it is in the future', async () => {
    await pauseOwner(1);
    await assertFails(publishListing(getClient('owner')));
  });

  test('allows a new listing once it has passed', async () => {
    await pauseOwner(-1);
    await assertSucceeds(publishListing(getClient('owner')));
  });

  test('does not affect edits', async () => {
    await pauseOwner(1);
    await assertSucceeds(
      updateListing(getClient('owner'), { priceCents: 100 }),
    );
  });
});
