import { buildListing } from '../../../../test/support/listingBuilders';
import { createMemoryIndex } from '../../../../test/support/search/memoryIndex';
import { findRelaxations } from './relaxations';
import { createQuery, NO_FILTERS, resolveQuery } from './searchQuery';

/** Searches two used bicycles in Žilina, at 250 € and 400 €. */
const findBicycleRelaxations = raw =>
  findRelaxations(
    createMemoryIndex([
      buildListing({ priceCents: 40000 }),
      buildListing({ priceCents: 25000 }),
    ]),
    resolveQuery(createQuery(raw)),
    null,
  );

test('proposes the price of the cheapest match as the ceiling', async () => {
  expect(await findBicycleRelaxations('bicykel do 100')).toEqual([
    { part: 'maxPrice', changes: { maxPriceCents: 25000 } },
  ]);
});

test('proposes the smallest radius that has a match', async () => {
  expect(await findBicycleRelaxations('bicykel pri Trenčíne')).toEqual([
    { part: 'area', changes: { radiusKm: 100 } },
  ]);
});

test('proposes all of Slovakia when no radius has a match', async () => {
  expect(await findBicycleRelaxations('bicykel pri Košiciach')).toEqual([
    { part: 'area', changes: { radiusKm: null } },
  ]);
});

test('omits a filter whose removal gives no results', async () => {
  expect(
    await findBicycleRelaxations('nový bicykel do 300 pri Žiline'),
  ).toEqual([{ part: 'condition', changes: { condition: null } }]);
});

test('proposes removing all filters when no single change gives results', async () => {
  expect(await findBicycleRelaxations('nový bicykel do 100')).toEqual([
    { part: 'allFilters', changes: NO_FILTERS },
  ]);
});

test('proposes nothing when no listing has the words', async () => {
  expect(await findBicycleRelaxations('nová práčka do 100')).toEqual([]);
});

test('does not propose an empty query', async () => {
  expect(await findBicycleRelaxations('zadarmo')).toEqual([]);
});
