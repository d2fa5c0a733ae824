import { buildListing } from '../../../../test/support/listingBuilders';
import { createMemoryIndex } from '../../../../test/support/search/memoryIndex';
import { DEFAULT_CRITERIA } from '../../models/search';
import {
  countExcludedGiveaways,
  countNewMatches,
  MAX_SAMPLED_COUNT,
} from './sampleMatches';

const CRITERIA = { ...DEFAULT_CRITERIA, text: 'gauč' };

const buildSofas = (count, overrides) =>
  Array.from({ length: count }, () =>
    buildListing({ title: 'Rohový gauč', ...overrides }),
  );

describe('countExcludedGiveaways', () => {
  test.each([
    [{}, 2],
    [{ maxPriceCents: 5000 }, 2],
    [{ minPriceCents: 1000 }, 0],
    [{ includeFree: true }, 0],
    [{ freeOnly: true }, 0],
    [{ text: 'stôl' }, 0],
  ])('with %j counts %i', async (overrides, expected) => {
    const index = createMemoryIndex([
      ...buildSofas(2, { isGiveaway: true, priceCents: null }),
      ...buildSofas(1, { priceCents: 4000 }),
    ]);

    expect(
      await countExcludedGiveaways(index, { ...CRITERIA, ...overrides }),
    ).toBe(expected);
  });
});

describe('countNewMatches', () => {
  const LAST_VIEWED_AT = 2000;
  const oldSofas = buildSofas(15, { createdAt: 1000, priceCents: 100 });

  test('counts new matches whatever the saved sort order', async () => {
    const index = createMemoryIndex([
      ...oldSofas,
      ...buildSofas(2, { createdAt: 3000 }),
    ]);

    expect(
      await countNewMatches(
        index,
        { ...CRITERIA, sort: 'priceAscending' },
        LAST_VIEWED_AT,
      ),
    ).toBe(2);
  });

  test('counts a new description match behind many old title matches', async () => {
    const index = createMemoryIndex([
      ...oldSofas,
      buildListing({ description: 'Pridám aj gauč.', createdAt: 3000 }),
    ]);

    expect(await countNewMatches(index, CRITERIA, LAST_VIEWED_AT)).toBe(1);
  });

  test('stops counting above MAX_SAMPLED_COUNT', async () => {
    const index = createMemoryIndex(buildSofas(30, { createdAt: 3000 }));

    expect(await countNewMatches(index, CRITERIA, LAST_VIEWED_AT)).toBe(
      MAX_SAMPLED_COUNT + 1,
    );
  });
});
