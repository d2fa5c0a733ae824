import { buildListing } from '../../../../test/support/listingBuilders';
import { createMemoryIndex } from '../../../../test/support/search/memoryIndex';
import {
  getIds,
  readAllMatches,
  readAllPages,
} from '../../../../test/support/search/readAllPages';
import { DEFAULT_CRITERIA, SORT_ORDERS } from '../../models/search';
import { parseQuery } from '../parseQuery';
import { DESCRIPTION_READ_BUDGET, searchListings } from './searchListings';

const ZILINA = { lat: 49.22, lng: 18.74 };

const buildCriteria = overrides => ({ ...DEFAULT_CRITERIA, ...overrides });

const buildListings = (count, overrides) =>
  Array.from({ length: count }, () => buildListing(overrides));

const searchTitleIds = async (listings, overrides) => {
  const index = createMemoryIndex(listings);
  const page = await searchListings(index, buildCriteria(overrides), null);
  return getIds(page.titleMatches);
};

const countDocumentReads = ({ records }) =>
  records.reduce((sum, record) => sum + record.documentCount, 0);

describe('words', () => {
  test.each(['kocik', 'KOČÍK', 'kočík'.normalize('NFD')])(
    '%s finds "Detský kočík"',
    async text => {
      const listings = [buildListing({ id: 'pram', title: 'Detský kočík' })];
      expect(await searchTitleIds(listings, { text })).toEqual(['pram']);
    },
  );

  test('a title word past the twelfth is found as a description match', async () => {
    const title = '1 2 3 4 5 6 7 8 9 10 11 12 kočík';
    const index = createMemoryIndex([buildListing({ id: 'pram', title })]);
    expect(
      await readAllMatches(index, buildCriteria({ text: 'kočík' })),
    ).toEqual(['description:pram']);
  });
});

describe('filters', () => {
  const sofas = [
    { id: 'free', isGiveaway: true, priceCents: null },
    { id: 'eur40', priceCents: 4000 },
    { id: 'eur90', priceCents: 9000 },
  ].map(fields => buildListing({ title: 'Rohový gauč', ...fields }));

  test.each([
    ['gauč do 50', true, ['free', 'eur40']],
    ['gauč od 10', true, ['eur40', 'eur90']],
    ['gauč do 40', false, ['eur40']],
    ['gauč zadarmo', false, ['free']],
  ])(
    '"%s" with includeFree %s finds %j',
    async (raw, includeFree, expected) => {
      expect(
        await searchTitleIds(sofas, { ...parseQuery(raw), includeFree }),
      ).toEqual(expected);
    },
  );

  test('a minimum above the maximum ends the search without a query', async () => {
    const index = createMemoryIndex(sofas);
    const criteria = { text: 'gauč', minPriceCents: 9000, maxPriceCents: 4000 };
    expect(await readAllMatches(index, buildCriteria(criteria))).toEqual([]);
    expect(index.records).toEqual([]);
  });

  test('a sold listing that still has its keys is not found', async () => {
    const listings = [buildListing({ status: 'sold' })];
    expect(await searchTitleIds(listings, { text: 'bicykel' })).toEqual([]);
  });

  test('the ceiling holds while the index still has the price before an edit', async () => {
    const index = createMemoryIndex([buildListing({ priceCents: 4000 })]);
    const readEntries = async query =>
      (await index.readEntries(query)).map(entry => ({
        ...entry,
        listing: { ...entry.listing, priceCents: 9000 },
      }));
    const criteria = buildCriteria({ maxPriceCents: 5000 });
    expect(await readAllMatches({ ...index, readEntries }, criteria)).toEqual(
      [],
    );
  });

  test('without an origin, nearest within a radius is the newest nationwide', async () => {
    const listings = [
      buildListing({ id: 'older', createdAt: 1 }),
      buildListing({ id: 'newer', createdAt: 2, lat: 48.15 }),
    ];
    expect(
      await searchTitleIds(listings, { sort: 'nearest', radiusKm: 5 }),
    ).toEqual(['newer', 'older']);
  });
});

describe('paging', () => {
  test.each(SORT_ORDERS)(
    'sorted by %s, a page of malformed documents is skipped',
    async sort => {
      const listings = [...'abcde'].map(id => buildListing({ id }));
      const index = createMemoryIndex(listings, { malformedIds: [...'abd'] });
      const criteria = buildCriteria({ sort, origin: ZILINA });
      expect(await readAllMatches(index, criteria, 2)).toEqual([
        'title:c',
        'title:e',
      ]);
    },
  );

  test('a listing whose price rises between pages is not returned again', async () => {
    const createIndex = priceCents =>
      createMemoryIndex([
        buildListing({ id: 'edited', priceCents }),
        buildListing({ id: 'other', priceCents: 200 }),
      ]);
    const criteria = buildCriteria({ sort: 'priceAscending' });
    const { nextCursor } = await searchListings(
      createIndex(100),
      criteria,
      null,
      1,
    );
    const page = await searchListings(createIndex(300), criteria, nextCursor);
    expect(getIds(page.titleMatches)).toEqual(['other']);
  });

  test('reading a page leaves its cursor equal to its persisted copy', async () => {
    const index = createMemoryIndex(buildListings(50, { lat: 49.3 }));
    const criteria = buildCriteria({ sort: 'nearest', origin: ZILINA });
    const { nextCursor } = await searchListings(index, criteria, null);
    const persistedCursor = JSON.parse(JSON.stringify(nextCursor));
    await searchListings(index, criteria, nextCursor);
    expect(nextCursor).toEqual(persistedCursor);
  });
});

describe('the description tier', () => {
  const criteria = buildCriteria({ text: 'prilba' });
  const mention = buildListing({ id: 'mention', description: 'Aj s prilbou.' });

  test('title matches do not wait for it', async () => {
    const index = createMemoryIndex([
      mention,
      buildListing({ title: 'Prilba' }),
    ]);
    const page = await searchListings(index, criteria, null);
    expect(page.titleMatches).toHaveLength(1);
    expect(index.records).toHaveLength(1);
  });

  test('it fills the first page when no title matches', async () => {
    const page = await searchListings(
      createMemoryIndex([mention]),
      criteria,
      null,
    );
    expect(getIds(page.descriptionMatches)).toEqual(['mention']);
  });

  describe('with two common words that rarely meet', () => {
    const listings = [
      ...buildListings(200, { description: 'prilba' }),
      ...buildListings(200, { description: 'zvonček' }),
      buildListing({
        id: 'both',
        description: 'prilba, zvonček',
        createdAt: 1,
      }),
    ];
    const bothWords = buildCriteria({ text: 'prilba zvonček' });

    test('a page reads no more than its budget', async () => {
      const index = createMemoryIndex(listings);
      await searchListings(index, bothWords, null);
      expect(countDocumentReads(index)).toBe(DESCRIPTION_READ_BUDGET);
    });

    test('a page that stopped early can be continued', async () => {
      expect(
        await readAllPages(createMemoryIndex(listings), bothWords),
      ).toMatchObject([
        { descriptionMatches: [], stoppedEarly: true },
        { descriptionMatches: [{ id: 'both' }], stoppedEarly: false },
      ]);
    });
  });
});

describe('cost', () => {
  test('each page of the feed is one query', async () => {
    const index = createMemoryIndex(buildListings(45));
    await readAllPages(index, DEFAULT_CRITERIA);
    expect(index.records.map(record => record.documentCount)).toEqual([
      20, 20, 5,
    ]);
  });

  test.each([
    ['at the point', ZILINA],
    ['10 km from the point', { lat: 49.13, lng: 18.76 }],
  ])('nearest %s of 500 listings reads only the page', async (_, origin) => {
    const index = createMemoryIndex(buildListings(500, ZILINA));
    await searchListings(
      index,
      buildCriteria({ sort: 'nearest', origin }),
      null,
    );
    expect(countDocumentReads(index)).toBe(20);
  });

  test('a short rare word takes over from a common pair of long words', async () => {
    const index = createMemoryIndex([
      ...buildListings(500, { title: 'Detský bicykel' }),
      buildListing({ id: 'woom', title: 'Detský bicykel Woom', createdAt: 1 }),
    ]);
    const criteria = buildCriteria({ text: 'detský bicykel woom' });
    const page = await searchListings(index, criteria, null);
    expect(getIds(page.titleMatches)).toEqual(['woom']);
    expect(countDocumentReads(index)).toBe(21);
  });
});
