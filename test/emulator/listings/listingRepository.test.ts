import { Timestamp } from 'firebase-admin/firestore';

import {
  createListingRepository,
  SELLER_PAGE_SIZE,
} from '../../../src/data/repository/listingRepository';
import { LISTING_STATUSES } from '../../../src/domain/models/listing';
import { buildListingDocument } from '../../support/listingBuilders';
import { readFirstValue } from '../../support/readFirstValue';
import { buildOwnerListing } from '../rules/support/listingFixtures';
import {
  getClient,
  setUpRulesEnvironment,
  storeDocuments,
} from '../rules/support/rulesEnvironment';

setUpRulesEnvironment({
  ...Object.fromEntries(
    LISTING_STATUSES.map((status, index) => [
      `listings/${status}`,
      buildOwnerListing({ status, createdAt: new Date(index) }),
    ]),
  ),
  'listings/foreign': buildListingDocument({ sellerId: 'stranger' }),
});

const getRepository = actor => createListingRepository(getClient(actor));
const listIds = listings => listings.map(listing => listing.id);

test.each(['hidden', 'deleted', 'missing', 'invalid/id'])(
  'a guest reads the listing "%s" as null',
  async listingId => {
    const listing = await readFirstValue(observer =>
      getRepository('guest').watchListing(listingId, observer),
    );

    expect(listing).toBeNull();
  },
);

describe('own listings', () => {
  const readSoldListings = maxCount =>
    readFirstValue(observer =>
      getRepository('owner').watchOwnListings(
        { userId: 'owner', status: 'sold', maxCount },
        observer,
      ),
    );

  beforeEach(() =>
    storeDocuments({
      'listings/newest': buildOwnerListing({
        status: 'sold',
        createdAt: new Date(),
      }),
    }),
  );

  test.each([
    [1, ['newest'], true],
    [2, ['newest', 'sold'], false],
    [160, ['newest', 'sold'], false],
  ])(
    'maxCount %i gives %j, and hasMore is %s',
    async (maxCount, expectedIds, expectedHasMore) => {
      const { listings, hasMore } = await readSoldListings(maxCount);

      expect(listIds(listings)).toEqual(expectedIds);
      expect(hasMore).toBe(expectedHasMore);
    },
  );
});

test("a seller page has only the seller's public listings", async () => {
  const page = await getRepository('guest').getSellerPage('owner', null);

  expect(listIds(page.listings)).toEqual(['reserved', 'active']);
});

test('seller pages return listings with the same createdAt once each', async () => {
  const expectedIds = Array.from(
    { length: SELLER_PAGE_SIZE + 3 },
    (_, index) => `listing${index}`,
  );
  const fields = buildListingDocument({
    sellerId: 'otherParty',
    createdAt: new Timestamp(1_800_000_000, 123_456_000),
  });
  await storeDocuments(
    Object.fromEntries(expectedIds.map(id => [`listings/${id}`, fields])),
  );
  const repository = getRepository('guest');

  const firstPage = await repository.getSellerPage('otherParty', null);
  const lastPage = await repository.getSellerPage(
    'otherParty',
    firstPage.nextCursor,
  );

  expect(listIds([...firstPage.listings, ...lastPage.listings]).sort()).toEqual(
    expectedIds.sort(),
  );
  expect(lastPage.nextCursor).toBeNull();
});
