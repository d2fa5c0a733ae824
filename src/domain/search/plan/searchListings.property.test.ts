import fc from 'fast-check';

import {
  buildListingsArbitrary,
  criteriaArbitrary,
} from '../../../../test/support/search/arbitraries';
import { searchByBruteForce } from '../../../../test/support/search/bruteForceSearch';
import { createMemoryIndex } from '../../../../test/support/search/memoryIndex';
import { readAllMatches } from '../../../../test/support/search/readAllPages';
import { SORT_ORDERS } from '../../models/search';

const SEED = 20_270_108;

const expectBruteForceResults = async (index, listings, criteria, pageSize) =>
  expect(await readAllMatches(index, criteria, pageSize)).toEqual(
    searchByBruteForce(listings, criteria),
  );

const [largeCollection] = fc.sample(buildListingsArbitrary(1000, 1000), {
  seed: SEED,
  numRuns: 1,
  unbiased: true,
});
const largeIndex = createMemoryIndex(largeCollection);

describe.each(SORT_ORDERS)(
  'sorted by %s, pages equal a brute-force scan',
  sort => {
    test('in small collections', () =>
      fc.assert(
        fc.asyncProperty(
          buildListingsArbitrary(0, 80),
          criteriaArbitrary,
          fc.integer({ min: 1, max: 8 }),
          (listings, criteria, pageSize) =>
            expectBruteForceResults(
              createMemoryIndex(listings),
              listings,
              { ...criteria, sort },
              pageSize,
            ),
        ),
        { seed: SEED, numRuns: 100 },
      ));

    test('in a collection larger than the description read budget', () =>
      fc.assert(
        fc.asyncProperty(
          criteriaArbitrary,
          fc.constantFrom(7, 20, 120),
          (criteria, pageSize) =>
            expectBruteForceResults(
              largeIndex,
              largeCollection,
              { ...criteria, sort },
              pageSize,
            ),
        ),
        { seed: SEED, numRuns: 30 },
      ));
  },
);
