import { buildListing } from '../../../test/support/listingBuilders';
import { createMemoryIndex } from '../../../test/support/search/memoryIndex';
import { DEFAULT_CRITERIA } from '../models/search';
import { findPartialMatches } from './partialMatches';

/** Returns each group as `[words, ...titles]`. */
const findGroups = async (titles, overrides) => {
  const index = createMemoryIndex(titles.map(title => buildListing({ title })));
  const groups = await findPartialMatches(index, {
    ...DEFAULT_CRITERIA,
    ...overrides,
  });
  return groups.map(({ words, listings }) => [
    words,
    ...listings.map(listing => listing.title),
  ]);
};

test('each group is labelled with its words as typed', async () => {
  expect(
    await findGroups(['Horský bicykel', 'Bicykel Trek'], {
      text: 'horsky BAJK Trek',
    }),
  ).toEqual([
    ['horsky BAJK', 'Horský bicykel'],
    ['BAJK Trek', 'Bicykel Trek'],
  ]);
});

test('shorter phrases are not tried once a longer one matches', async () => {
  expect(
    await findGroups(['Horský bicykel', 'Detský bicykel'], {
      text: 'horský bicykel trek',
    }),
  ).toEqual([['horský bicykel', 'Horský bicykel']]);
});

test.each([
  ['červený horský bicykel trek marlin', 'Detský bicykel', 'bicykel'],
  ['iphone15', 'iPhone 13', 'iphone'],
  ['iphone 256 GB', 'iPhone 128 GB', 'iphone'],
  ['octavia 1,9 combi', 'Octavia 1.9', 'octavia 1,9'],
  ['kočík pre dvojčatá', 'Športový kočík', 'kočík'],
])('"%s" falls back to "%s" as "%s"', async (text, title, expectedWords) => {
  expect(await findGroups([title], { text })).toEqual([[expectedWords, title]]);
});

test('an adjective alone is no match', async () => {
  expect(
    await findGroups(['Červený gauč'], { text: 'cerveny bicykel' }),
  ).toEqual([]);
});

test('a listing appears in one group only', async () => {
  expect(
    await findGroups(['Bicykel Trek Marlin'], {
      text: 'bicykel trek marlin karbón 29',
    }),
  ).toEqual([['bicykel trek', 'Bicykel Trek Marlin']]);
});

test.each([
  { maxPriceCents: 24_999 },
  { minPriceCents: 25_001 },
  { category: 'kids' },
  { condition: 'new' },
  { freeOnly: true },
  { origin: { lat: 48.15, lng: 17.11 }, radiusKm: 25 },
])('the filter %j stays', async filter => {
  expect(
    await findGroups(['Horský bicykel'], { text: 'bicykel trek', ...filter }),
  ).toEqual([]);
});

test.each(['', '🙂', 'bicykel', 'bicykel bajk'])(
  '"%s" has no word to drop',
  async text => {
    expect(await findGroups(['Horský bicykel'], { text })).toEqual([]);
  },
);
