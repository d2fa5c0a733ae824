import { assertFails } from '@firebase/rules-unit-testing';
import {
  collection,
  doc,
  getCountFromServer,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  where,
} from 'firebase/firestore';

import { LIMITS } from '../../../src/domain/models/limits';
import {
  isPublicStatus,
  LISTING_STATUSES,
  PUBLIC_STATUSES,
} from '../../../src/domain/models/listing';
import {
  buildOwnerListing,
  READERS_BY_STATUS,
} from './support/listingFixtures';
import {
  ALL_ACTORS,
  createClient,
  getClient,
  setUpRulesEnvironment,
} from './support/rulesEnvironment';
import {
  buildMaximumRows,
  describeAccess,
  describeVerdicts,
} from './support/ruleTables';

setUpRulesEnvironment(
  Object.fromEntries(
    LISTING_STATUSES.map(status => [
      `listings/${status}`,
      buildOwnerListing({ status }),
    ]),
  ),
);

const PUBLIC_FILTER = where('status', 'in', PUBLIC_STATUSES);
const OWNER_FILTER = where('sellerId', '==', 'owner');
const MAX_LIMIT = limit(LIMITS.maxListingQueryLimit);

const buildQuery = (db, ...constraints) =>
  query(collection(db, 'listings'), ...constraints);

for (const status of LISTING_STATUSES) {
  describeAccess(
    `getting a listing that is ${status}`,
    READERS_BY_STATUS[status],
    db => getDoc(doc(db, 'listings', status)),
  );
  describeAccess(
    `querying all listings that are ${status}`,
    isPublicStatus(status) ? ALL_ACTORS : ['moderator'],
    db => getDocs(buildQuery(db, where('status', '==', status), MAX_LIMIT)),
  );
}

describeAccess('getting a missing listing', ALL_ACTORS, db =>
  getDoc(doc(db, 'listings/missing')),
);
describeAccess('searching public listings', ALL_ACTORS, db =>
  getDocs(
    buildQuery(
      db,
      PUBLIC_FILTER,
      where('search.keys', 'array-contains', 'key'),
      orderBy('createdAt', 'desc'),
      MAX_LIMIT,
    ),
  ),
);
describeAccess("querying a seller's public listings", ALL_ACTORS, db =>
  getDocs(buildQuery(db, OWNER_FILTER, PUBLIC_FILTER, MAX_LIMIT)),
);
describeAccess(
  "querying a seller's listings without a status filter",
  ['owner', 'moderator'],
  db => getDocs(buildQuery(db, OWNER_FILTER, MAX_LIMIT)),
);
describeAccess("querying a seller's listings without a limit", ['owner'], db =>
  getDocs(buildQuery(db, OWNER_FILTER)),
);
describeAccess('querying without a filter', ['moderator'], db =>
  getDocs(buildQuery(db, MAX_LIMIT)),
);

const LIMIT_ROWS = [
  ...buildMaximumRows('a limit', LIMITS.maxListingQueryLimit, count => [
    limit(count),
  ]),
  ['denies', 'a missing limit', []],
];

describeVerdicts(
  'a public query',
  constraints =>
    getDocs(buildQuery(getClient('guest'), PUBLIC_FILTER, ...constraints)),
  LIMIT_ROWS,
);
describeVerdicts(
  'a public count',
  constraints =>
    getCountFromServer(
      buildQuery(getClient('guest'), PUBLIC_FILTER, ...constraints),
    ),
  LIMIT_ROWS,
);

test('the moderator role without the claim does not open a hidden listing', async () => {
  await assertFails(
    getDoc(doc(createClient('moderator', {}), 'listings/hidden')),
  );
});
