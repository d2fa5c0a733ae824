import { buildIndexQuery } from '../../../src/domain/search/plan/indexQuery';
import { buildListing } from '../listingBuilders';
import { createMemoryIndex } from './memoryIndex';

const listings = Array.from({ length: 2500 }, (_, row) =>
  buildListing({ title: '', description: '', priceCents: row + 1 }),
);

const buildQuery = (indexName, maxPriceCents) =>
  buildIndexQuery({
    key: '#all',
    indexName,
    ranges: [{ field: 'price', start: 0, end: maxPriceCents + 1 }],
    startAfter: null,
    limit: 20,
  });

test.each([
  ['skips 2,495 entries on a later field', buildQuery('newest', 5), 5 + 3],
  ['is narrowed by its leading field', buildQuery('priceAscending', 5), 5 + 1],
  ['reads no entry', buildQuery('priceAscending', 0), 1],
])('the billed reads of a scan that %s', async (_, query, expectedReads) => {
  const index = createMemoryIndex(listings);
  await index.readEntries(query);
  expect(index.records[0].billedReads).toBe(expectedReads);
});

test('parallel queries share a round trip', async () => {
  const index = createMemoryIndex([]);
  const query = buildQuery('newest', 5);
  await Promise.all([index.readEntries(query), index.countEntries(query)]);
  await index.readEntries(query);
  expect(index.records.map(record => record.roundTrip)).toEqual([1, 1, 2]);
});
