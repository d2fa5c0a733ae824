import { createId } from '../../../src/domain/models/ids';
import { buildSearchFields } from '../../../src/domain/search/plan/searchFields';
import { buildListingDocument } from '../../support/listingBuilders';
import { waitUntil } from '../../support/waitUntil';
import { stackDb } from '../support/callables';

// The old date keeps the listing off the first page of the shared project's feed.
const LISTING = buildListingDocument({
  sellerId: createId(),
  title: 'Teodolit Meopta',
  createdAt: new Date(0),
});

let listingRef;
beforeEach(() => {
  listingRef = stackDb.doc(`listings/${createId()}`);
});
afterEach(() => listingRef.delete());

const waitForSearchFields = expected =>
  waitUntil(async () =>
    expect((await listingRef.get()).get('search')).toEqual(expected),
  );

test('publishing a listing writes its search fields', async () => {
  await listingRef.set(LISTING);
  await waitForSearchFields(buildSearchFields(LISTING));
});

test('selling a listing removes its search fields', async () => {
  await listingRef.set({ ...LISTING, search: buildSearchFields(LISTING) });
  await listingRef.update({ status: 'sold' });
  await waitForSearchFields(undefined);
});
