import { buildListing } from '../../../test/support/listingBuilders';
import { createMemoryIndex } from '../../../test/support/search/memoryIndex';
import { findSimilarListings, summarizePrices } from './similarListings';

const TARGET = { title: 'Horský bicykel Kellys', category: 'sport' };

const findSimilarTitles = async (title, otherTitles, limit = 10) => {
  const index = createMemoryIndex(
    otherTitles.map(otherTitle => buildListing({ title: otherTitle })),
  );
  const listings = await findSimilarListings(
    index,
    { ...TARGET, title },
    limit,
  );
  return listings.map(listing => listing.title);
};

describe('findSimilarListings', () => {
  test.each([
    ['Horský bicykel Kellys', 'Bicykel CTM 26'],
    ['Na predaj horsky bajk', 'Horský bicykel'],
    ['iPhone 13 128GB', 'Apple iPhone 13 s krytom'],
    ['iPhone 13', 'iPhone 13, batéria 90 %'],
    ['Mobil iPhone 13', 'iPhone 13'],
    ['Rohová sedačka', 'Gauč IKEA'],
    ['dreveny jedalensky stol', 'Stôl z masívu'],
    ['Škoda Octavia 1.9 TDI', 'Octavia combi'],
    ['3-izbový byt v centre', 'Slnečný byt'],
    ['Kryt na iPhone 13', 'Silikónový kryt'],
    ['Slúchadlá Sony WH-1000', 'Bezdrôtové slúchadlá JBL'],
    ['stolicka Markus', 'Kancelárska stolička Antares'],
    ['BMW 320', 'BMW 320 Touring'],
  ])('"%s" is like "%s"', async (title, otherTitle) => {
    expect(await findSimilarTitles(title, [otherTitle])).toEqual([otherTitle]);
  });

  test.each([
    ['iPhone 13', 'Kryt na iPhone 13'],
    ['iPhone 13', 'iPhone 13 puzdro'],
    ['Kryt na iPhone 13', 'iPhone 13'],
    ['Horský bicykel', 'Prilba na horský bicykel'],
    ['Detský kočík', 'Detská postieľka'],
    ['detsky kocik', 'detsky bicykel'],
    ['Drevený stôl IKEA', 'Drevená skriňa IKEA'],
    ['Červené lodičky, veľ. 38', 'Pánske tričká, veľ. L'],
    ['elektricka gitara', 'elektricka kolobezka'],
    ['Samsung Galaxy S21', 'Samsung televízor'],
    ['Škoda Octavia', 'Disky Škoda Octavia'],
    ['3-izbový byt', 'Prenájom 3-izbového bytu'],
    ['3-izbový byt', '3-izbový byt na prenájom'],
    ['🙂🙂🙂', 'Horský bicykel'],
  ])('"%s" is not like "%s"', async (title, otherTitle) => {
    expect(await findSimilarTitles(title, [otherTitle])).toEqual([]);
  });

  test('the most similar come first, up to the limit', async () => {
    const titles = ['Detský bicykel', 'Horský bicykel', TARGET.title];
    expect(await findSimilarTitles(TARGET.title, titles, 2)).toEqual([
      TARGET.title,
      'Horský bicykel',
    ]);
  });

  test('other models are left out when three of the same model exist', async () => {
    const sameModel = Array(3).fill('iPhone 13');
    expect(
      await findSimilarTitles('iPhone 13', [...sameModel, 'iPhone 8']),
    ).toEqual(sameModel);
  });

  test.each([
    ['the excluded listing', { id: 'own' }],
    ['a giveaway', { isGiveaway: true, priceCents: null }],
    ['another category', { category: 'kids' }],
    ['a sold listing', { status: 'sold' }],
  ])('%s is left out', async (_, overrides) => {
    const index = createMemoryIndex([buildListing(overrides)]);
    expect(
      await findSimilarListings(index, { ...TARGET, excludedId: 'own' }, 10),
    ).toEqual([]);
  });

  test('it takes two round trips when only accessories have the words', async () => {
    const index = createMemoryIndex(
      Array.from({ length: 200 }, () =>
        buildListing({ title: 'Stojan na bicykel Kellys' }),
      ),
    );
    await findSimilarListings(index, TARGET, 10);
    expect(index.records.at(-1).roundTrip).toBe(2);
  });
});

describe('summarizePrices', () => {
  const summarize = prices =>
    summarizePrices(prices.map(priceCents => buildListing({ priceCents })));

  test('it reports the count, range and median', () => {
    expect(summarize([10_000, 900, 2000])).toEqual({
      count: 3,
      minPriceCents: 900,
      medianPriceCents: 2000,
      maxPriceCents: 10_000,
    });
  });

  test('the median of an even count is a whole number of cents', () => {
    expect(summarize([100, 200, 301, 400]).medianPriceCents).toBe(251);
  });

  test('it returns null under three priced listings', () => {
    expect(summarize([100, 200, null])).toBeNull();
  });
});
