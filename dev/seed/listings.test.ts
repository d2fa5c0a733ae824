import { CATEGORIES } from '../../src/domain/models/listing';
import { extractStems } from '../../src/domain/search/matching/extractStems';
import { getMatchTier } from '../../src/domain/search/plan/matchListing';
import { readSeedListings } from './listings';

const listings = readSeedListings(Date.UTC(2027, 0, 15));

test('listing ids are unique', () => {
  expect(new Set(listings.map(({ id }) => id)).size).toBe(listings.length);
});

test('every category has listings', () => {
  expect(new Set(listings.map(({ category }) => category))).toEqual(
    new Set(CATEGORIES),
  );
});

test('only the bikes at 250 € and 400 € match "horský bicykel"', () => {
  const stems = extractStems('horský bicykel');
  const matches = listings.filter(listing => getMatchTier(listing, stems));
  expect(matches.map(({ priceCents }) => priceCents)).toEqual([25000, 40000]);
});
