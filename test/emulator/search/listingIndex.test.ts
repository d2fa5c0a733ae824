import fc from 'fast-check';
import { disableNetwork } from 'firebase/firestore';
import { Timestamp } from 'firebase-admin/firestore';

import { createAdminListingIndex } from '../../../functions/src/search/adminListingIndex';
import { createListingIndex } from '../../../src/data/repository/listingIndex';
import {
  DEFAULT_CRITERIA,
  SORT_ORDERS,
} from '../../../src/domain/models/search';
import { buildSearchFields } from '../../../src/domain/search/plan/searchFields';
import { buildListing } from '../../support/listingBuilders';
import {
  buildListingsArbitrary,
  criteriaArbitrary,
} from '../../support/search/arbitraries';
import { searchByBruteForce } from '../../support/search/bruteForceSearch';
import { readAllMatches } from '../../support/search/readAllPages';
import {
  createClient,
  getClient,
  setUpRulesEnvironment,
  storeDocuments,
} from '../rules/support/rulesEnvironment';
import { createIsolatedServer } from '../support/isolatedServer';

const SEED = 20_270_108;
const SEARCHES_PER_SORT = 6;
const PAGE_SIZE = 8;

const drawSamples = (arbitrary, numRuns) =>
  fc.sample(arbitrary, { seed: SEED, numRuns, unbiased: true });

const [sampleListings] = drawSamples(buildListingsArbitrary(80, 80), 1);
const sampleCriteria = drawSamples(
  criteriaArbitrary.filter(
    criteria => searchByBruteForce(sampleListings, criteria).length > 1,
  ),
  SEARCHES_PER_SORT * SORT_ORDERS.length,
).map((criteria, index) => ({
  ...criteria,
  sort: SORT_ORDERS[index % SORT_ORDERS.length],
}));

/** Listings that are not public keep their keys, as before the trigger has run. */
const buildDocuments = listings =>
  Object.fromEntries(
    listings.map(({ id, ...fields }) => [
      `listings/${id}`,
      { ...fields, search: buildSearchFields(fields) },
    ]),
  );

/** `createdAt` counts microseconds here, so that a cursor in ms would lose its position. */
const buildSampleDocuments = () =>
  buildDocuments(
    sampleListings.map(listing => ({
      ...listing,
      createdAt: new Timestamp(1_800_000_000, listing.createdAt * 1000),
    })),
  );

describe('the client index, under the rules', () => {
  setUpRulesEnvironment();

  const searchAsGuest = (criteria, pageSize) =>
    readAllMatches(createListingIndex(getClient('guest')), criteria, pageSize);

  test.each(sampleCriteria)(
    'search $# ("$text", $sort) equals a brute-force scan',
    async criteria => {
      await storeDocuments(buildSampleDocuments());
      expect(await searchAsGuest(criteria, PAGE_SIZE)).toEqual(
        searchByBruteForce(sampleListings, criteria),
      );
    },
  );

  test('a listing sold before its keys are removed is not found', async () => {
    await storeDocuments(buildDocuments([buildListing({ status: 'sold' })]));
    expect(
      await searchAsGuest({ ...DEFAULT_CRITERIA, text: 'bicykel' }),
    ).toEqual([]);
  });

  test('paging passes over malformed documents', async () => {
    await storeDocuments(
      buildDocuments([
        buildListing({ id: 'textDate', createdAt: 'today' }),
        buildListing({ id: 'noTown', createdAt: new Date(2), town: null }),
        buildListing({ id: 'valid', createdAt: new Date(1) }),
        buildListing({ id: 'nullDate', createdAt: null }),
      ]),
    );
    expect(await searchAsGuest(DEFAULT_CRITERIA, 1)).toEqual(['title:valid']);
  });

  test('offline, a search fails instead of finding nothing', async () => {
    const db = createClient('stranger');
    await disableNetwork(db);
    await expect(
      readAllMatches(createListingIndex(db), DEFAULT_CRITERIA),
    ).rejects.toMatchObject({ code: 'offline' });
  });
});

describe('the Admin SDK index', () => {
  test.each(sampleCriteria.slice(0, SORT_ORDERS.length))(
    'search $# ("$text", $sort) equals a brute-force scan',
    async criteria => {
      const { db } = createIsolatedServer();
      const batch = db.batch();
      for (const [path, fields] of Object.entries(buildSampleDocuments())) {
        batch.set(db.doc(path), fields);
      }
      await batch.commit();
      expect(
        await readAllMatches(
          createAdminListingIndex(db),
          criteria,
          PAGE_SIZE / 2,
        ),
      ).toEqual(searchByBruteForce(sampleListings, criteria));
    },
  );
});
