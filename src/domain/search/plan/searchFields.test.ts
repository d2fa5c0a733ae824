import { buildListing } from '../../../../test/support/listingBuilders';
import { buildSearchFields } from './searchFields';

const buildFields = overrides => buildSearchFields(buildListing(overrides));

test('keys hold the category, title stems, their sorted pairs and all stems', () => {
  expect(
    buildFields({ title: 'KTM 125', description: 'ABS, 125' }).keys,
  ).toEqual([
    '#all',
    '#sport',
    'ktm',
    '125',
    '125+ktm',
    '~ktm',
    '~125',
    '~abs',
  ]);
});

test('only the first 12 title stems form pairs', () => {
  const title = Array.from({ length: 20 }, (_, index) => index).join(' ');
  const { keys } = buildFields({ title });
  expect(keys.filter(key => key.includes('+'))).toHaveLength(66);
});

test('a giveaway has its own key and the price 0', () => {
  expect(buildFields({ isGiveaway: true, priceCents: null })).toMatchObject({
    keys: expect.arrayContaining(['#free']),
    price: 0,
  });
});

test('a missing condition is stored as a number', () => {
  expect(buildFields({ condition: null }).condition).toBe(-1);
});
