import {
  BACKFILL_BATCH_SIZE,
  backfillSearchFields,
} from '../../../functions/src/search/backfillSearchFields';
import {
  hasStaleSearchFields,
  syncSearchFields,
} from '../../../functions/src/search/syncSearchFields';
import {
  buildSearchFields,
  SEARCH_VERSION,
} from '../../../src/domain/search/plan/searchFields';
import { buildListingDocument } from '../../support/listingBuilders';
import { createIsolatedServer } from '../support/isolatedServer';

const LISTING = buildListingDocument();
const SEARCH_FIELDS = buildSearchFields(LISTING);

describe('syncSearchFields', () => {
  let db;
  beforeEach(() => {
    ({ db } = createIsolatedServer());
  });

  const syncListing = async () => {
    await syncSearchFields(db, 'bike');
    return db.doc('listings/bike').get();
  };

  const storeAndSyncListing = async overrides => {
    await db.doc('listings/bike').set({ ...LISTING, ...overrides });
    return syncListing();
  };

  test.each(['active', 'reserved'])(
    'indexes a listing that is %s',
    async status => {
      const snapshot = await storeAndSyncListing({ status });
      expect(snapshot.get('search')).toEqual(SEARCH_FIELDS);
    },
  );

  test.each([
    { status: 'sold' },
    { status: 'hidden' },
    { status: 'deleted' },
    { title: null },
  ])('removes the fields of a listing with %j', async overrides => {
    const snapshot = await storeAndSyncListing({
      ...overrides,
      search: SEARCH_FIELDS,
    });
    expect(snapshot.get('search')).toBeUndefined();
  });

  test('replaces the fields after an edit', async () => {
    const edit = { title: 'Detský kočík', priceCents: 100 };
    const snapshot = await storeAndSyncListing({
      ...edit,
      search: SEARCH_FIELDS,
    });
    expect(snapshot.get('search')).toEqual(
      buildSearchFields({ ...LISTING, ...edit }),
    );
  });

  test('finds nothing to write the second time', async () => {
    expect(hasStaleSearchFields(await storeAndSyncListing({}))).toBe(false);
  });

  test('does not recreate a removed document', async () => {
    expect((await syncListing()).exists).toBe(false);
  });
});

describe('backfillSearchFields', () => {
  const DEADLINE = 1000;

  /** Returns how many of one listing more than a batch end up current. */
  const runBackfill = async getNow => {
    const context = createIsolatedServer({ getNow });
    const listings = context.db.collection('listings');
    const batch = context.db.batch();
    for (let count = 0; count <= BACKFILL_BATCH_SIZE; count++) {
      batch.set(listings.doc(), {
        ...LISTING,
        search: { version: SEARCH_VERSION - 1 },
      });
    }
    await batch.commit();
    await backfillSearchFields(context, DEADLINE);
    return (await listings.where('search', '==', SEARCH_FIELDS).get()).size;
  };

  test('rewrites every listing of an older version', async () => {
    expect(await runBackfill(() => 0)).toBe(BACKFILL_BATCH_SIZE + 1);
  });

  test('starts no batch after the deadline', async () => {
    const getNow = jest.fn().mockReturnValueOnce(0).mockReturnValue(DEADLINE);
    expect(await runBackfill(getNow)).toBe(BACKFILL_BATCH_SIZE);
  });
});
