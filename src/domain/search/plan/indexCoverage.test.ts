import indexConfig from '../../../../firestore.indexes.json';
import { buildListing } from '../../../../test/support/listingBuilders';
import {
  isQueryIndexed,
  isQueryWithinLimits,
} from '../../../../test/support/search/firestoreIndexes';
import { createMemoryIndex } from '../../../../test/support/search/memoryIndex';
import { readAllPages } from '../../../../test/support/search/readAllPages';
import { LIMITS } from '../../models/limits';
import { SORT_ORDERS } from '../../models/search';
import { buildSearchFields } from './searchFields';

const MAX_INDEX_ENTRIES_PER_DOCUMENT = 40_000;

const CRITERIA_OPTIONS = {
  text: ['', 'bicykel', 'horský bicykel kellys'],
  category: [null, 'sport'],
  condition: [null, 'used'],
  minPriceCents: [null, 100],
  maxPriceCents: [null, 30_000],
  freeOnly: [false, true],
  includeFree: [false, true],
  origin: [null, { lat: 49.2, lng: 18.7 }],
  radiusKm: [null, 25],
  sort: SORT_ORDERS,
};

const listAllCriteria = () =>
  Object.entries(CRITERIA_OPTIONS).reduce(
    (partials, [name, values]) =>
      partials.flatMap(partial =>
        values.map(value => ({ ...partial, [name]: value })),
      ),
    [{}],
  );

const getShape = ({ filters, orderBy }) =>
  JSON.stringify([
    filters.map(({ field, operator }) => field + operator),
    orderBy,
  ]);

const searchIndexes = indexConfig.indexes.filter(
  ({ fields }) => fields[0].fieldPath === 'search.keys',
);

describe("the planner's queries for every combination of criteria", () => {
  let queries;

  beforeAll(async () => {
    const index = createMemoryIndex([buildListing(), buildListing()]);
    for (const criteria of listAllCriteria()) {
      await readAllPages(index, criteria, 1);
    }
    queries = [
      ...new Map(
        index.records.map(({ query }) => [getShape(query), query]),
      ).values(),
    ];
  });

  test('have an index', () => {
    expect(queries.filter(query => !isQueryIndexed('listings', query))).toEqual(
      [],
    );
  });

  test("stay within Firestore's query limits", () => {
    expect(queries.filter(query => !isQueryWithinLimits(query))).toEqual([]);
  });

  test('use every search index', () => {
    const orders = new Set(queries.map(query => JSON.stringify(query.orderBy)));
    expect(orders.size).toBe(searchIndexes.length);
  });
});

test('the longest listing stays within the index entry limit', () => {
  const text = Array.from({ length: 2000 }, (_, index) => index).join(' ');
  const { keys } = buildSearchFields(
    buildListing({
      title: text.slice(0, LIMITS.titleMaxLength),
      description: text.slice(0, LIMITS.descriptionMaxLength),
    }),
  );
  expect(keys.length * searchIndexes.length).toBeLessThan(
    MAX_INDEX_ENTRIES_PER_DOCUMENT,
  );
});
