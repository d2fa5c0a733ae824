import {
  buildListing,
  buildListingContent,
} from '../../../test/support/listingBuilders';
import { groupOwnListings } from './groupOwnListings';

const buildEntry = operation => ({
  id: 'entry',
  userId: 'seller',
  createdAt: Date.UTC(2027, 5, 1),
  failure: null,
  operation,
});

const buildWriteEntry = (kind, listingId, overrides) =>
  buildEntry({
    kind,
    listingId,
    content: buildListingContent('seller', overrides),
    newPhotos: [],
  });

const buildStatusEntry = (listingId, status) =>
  buildEntry({ kind: 'changeListingStatus', listingId, status });

const listGroupedIds = (listings, entries) =>
  groupOwnListings(listings, entries).flatMap(group =>
    group.listings.map(listing => `${group.status}/${listing.id}`),
  );

test('orders the groups by need for attention, and each group newest first', () => {
  const listings = [
    buildListing({ id: 'a', status: 'sold' }),
    buildListing({ id: 'older', createdAt: 1 }),
    buildListing({ id: 'newer', createdAt: 2 }),
    buildListing({ id: 'b', status: 'reserved' }),
    buildListing({ id: 'c', status: 'hidden' }),
  ];

  expect(listGroupedIds(listings, [])).toEqual([
    'hidden/c',
    'reserved/b',
    'active/newer',
    'active/older',
    'sold/a',
  ]);
});

test('a queued listing is the first active one', () => {
  const entries = [buildWriteEntry('publishListing', 'queued')];

  expect(listGroupedIds([buildListing({ id: 'a' })], entries)).toEqual([
    'active/queued',
    'active/a',
  ]);
});

test('a listing that is stored and still queued appears once', () => {
  const entries = [buildWriteEntry('publishListing', 'a')];

  expect(listGroupedIds([buildListing({ id: 'a' })], entries)).toEqual([
    'active/a',
  ]);
});

test('the last pending status decides the group', () => {
  const entries = [
    buildStatusEntry('a', 'reserved'),
    buildStatusEntry('a', 'sold'),
  ];

  expect(listGroupedIds([buildListing({ id: 'a' })], entries)).toEqual([
    'sold/a',
  ]);
});

test('a pending deletion removes the listing', () => {
  const entries = [buildStatusEntry('a', 'deleted')];

  expect(listGroupedIds([buildListing({ id: 'a' })], entries)).toEqual([]);
});

test('a pending edit does not move a listing up', () => {
  const listings = [
    buildListing({ id: 'newer', createdAt: 2 }),
    buildListing({ id: 'older', createdAt: 1 }),
  ];
  const entries = [
    buildWriteEntry('editListing', 'older', { priceCents: 100 }),
  ];

  expect(listGroupedIds(listings, entries)).toEqual([
    'active/newer',
    'active/older',
  ]);
});
