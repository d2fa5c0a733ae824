import { enforceListingLimit } from '../../../functions/src/listings/enforceListingLimit';
import { buildListingDocument } from '../../support/listingBuilders';
import { createIsolatedServer } from '../support/isolatedServer';

const HOUR_MS = 60 * 60 * 1000;
const NOW = Date.UTC(2027, 0, 8, 12);

let server;

const storeListings = (listingCount, ageHours, overrides = {}) => {
  const batch = server.db.batch();
  const createdAt = new Date(NOW - ageHours * HOUR_MS);
  for (let index = 0; index < listingCount; index++) {
    batch.set(
      server.db.collection('listings').doc(),
      buildListingDocument({ createdAt, ...overrides }),
    );
  }
  return batch.commit();
};

const enforceAndGetPauseEnd = async () => {
  await enforceListingLimit(server, 'seller');
  const user = await server.db.doc('users/seller').get();
  return user.get('listingsPausedUntil')?.toMillis();
};

beforeEach(async () => {
  server = createIsolatedServer({ getNow: () => NOW });
  await server.db.doc('users/seller').set({ displayName: 'Jana' });
});

it('does not pause a seller with 49 listings in a day', async () => {
  await storeListings(49, 1);
  expect(await enforceAndGetPauseEnd()).toBeUndefined();
});

it('pauses at 50 listings until the oldest is a day old', async () => {
  await storeListings(49, 1);
  await storeListings(1, 20);
  expect(await enforceAndGetPauseEnd()).toBe(NOW + 4 * HOUR_MS);
});

it('counts deleted listings', async () => {
  await storeListings(50, 1, { status: 'deleted' });
  expect(await enforceAndGetPauseEnd()).toBe(NOW + 23 * HOUR_MS);
});

it('does not count listings older than a day', async () => {
  await storeListings(49, 1);
  await storeListings(1, 25);
  expect(await enforceAndGetPauseEnd()).toBeUndefined();
});

it("does not count another seller's listings", async () => {
  await storeListings(50, 1, { sellerId: 'other' });
  expect(await enforceAndGetPauseEnd()).toBeUndefined();
});

it('does not extend the pause when the event repeats later', async () => {
  await storeListings(50, 1);
  await enforceListingLimit(server, 'seller');
  server.getNow = () => NOW + HOUR_MS;
  expect(await enforceAndGetPauseEnd()).toBe(NOW + 23 * HOUR_MS);
});

it('writes nothing to a deleted account', async () => {
  await server.db.doc('users/seller').set({ deleted: true });
  await storeListings(50, 1);
  expect(await enforceAndGetPauseEnd()).toBeUndefined();
});
