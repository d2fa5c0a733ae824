import fc from 'fast-check';

import { SORT_ORDERS } from '../../../src/domain/models/search';
import { roundPosition } from '../../../src/domain/places/distance';
import { buildListing } from '../listingBuilders';

// Every domain is small, so that filters match often and sort keys tie often.

const WORDS = 'bicykel bajk horský horského detský kočík gauč 26'.split(' ');
const TOWN_CENTERS = [
  { lat: 48.15, lng: 17.11 },
  { lat: 48.38, lng: 17.59 },
  { lat: 48.71, lng: 21.26 },
];
const FOREIGN_POSITIONS = [
  { lat: 50.08, lng: 14.44 },
  { lat: 37.33, lng: -122.01 },
  { lat: -33.87, lng: 151.21 },
];

const buildTextArbitrary = (minLength, maxLength) =>
  fc
    .array(fc.constantFrom(...WORDS), { minLength, maxLength })
    .map(words => words.join(' '));

/** Yields `usualValue` three times in four. */
const buildRareArbitrary = (arbitrary, usualValue = null) =>
  fc.oneof(
    { arbitrary: fc.constant(usualValue), weight: 3 },
    { arbitrary, weight: 1 },
  );

const buildPositionArbitrary = maxOffsetMillidegrees => {
  const offset = fc
    .integer({ min: -maxOffsetMillidegrees, max: maxOffsetMillidegrees })
    .map(millidegrees => millidegrees / 1000);
  return fc
    .tuple(fc.constantFrom(...TOWN_CENTERS), offset, offset)
    .map(([center, latOffset, lngOffset]) => ({
      lat: center.lat + latOffset,
      lng: center.lng + lngOffset,
    }));
};

const positionArbitrary = fc.oneof(
  fc.constantFrom(...TOWN_CENTERS),
  ...[15, 80, 900].map(buildPositionArbitrary),
);
const priceArbitrary = fc.constantFrom(1, 4000, 4001, 9000, 30_000);
const categoryArbitrary = fc.constantFrom('electronics', 'kids', 'animals');
const conditionArbitrary = fc.constantFrom('new', 'likeNew');

const listingFieldsArbitrary = fc.record({
  title: buildTextArbitrary(1, 5),
  description: buildTextArbitrary(0, 6),
  category: categoryArbitrary,
  condition: fc.option(conditionArbitrary),
  priceCents: fc.option(priceArbitrary),
  position: positionArbitrary,
  status: buildRareArbitrary(
    fc.constantFrom('reserved', 'sold', 'hidden', 'deleted'),
    'active',
  ),
  createdAt: fc.integer({ min: 1, max: 40 }),
});

export const buildListingsArbitrary = (minLength, maxLength) =>
  fc
    .array(listingFieldsArbitrary, { minLength, maxLength, size: 'max' })
    .map(rows =>
      rows.map(({ position, ...fields }, index) =>
        buildListing({
          ...fields,
          ...roundPosition(position),
          id: `listing${index}`,
          isGiveaway: fields.priceCents === null,
        }),
      ),
    );

export const criteriaArbitrary = fc.record({
  text: buildTextArbitrary(0, 4),
  category: buildRareArbitrary(categoryArbitrary),
  condition: buildRareArbitrary(conditionArbitrary),
  minPriceCents: buildRareArbitrary(priceArbitrary),
  maxPriceCents: buildRareArbitrary(priceArbitrary),
  freeOnly: buildRareArbitrary(fc.boolean(), false),
  includeFree: fc.boolean(),
  origin: fc.oneof(
    { arbitrary: positionArbitrary, weight: 9 },
    { arbitrary: fc.constantFrom(...FOREIGN_POSITIONS), weight: 1 },
  ),
  radiusKm: buildRareArbitrary(fc.constantFrom(1, 5, 50, 100, 300)),
  sort: fc.constantFrom(...SORT_ORDERS),
});
