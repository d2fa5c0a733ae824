import { CATEGORIES, CONDITIONS } from '../../../src/domain/models/listing';
import { getDistanceKm } from '../../../src/domain/places/distance';
import { extractStems } from '../../../src/domain/search/matching/extractStems';

// This oracle shares no code with the planner, except the stemmer and the distance.

const INDEXED_TITLE_STEM_COUNT = 12;

const getPrice = listing => (listing.isGiveaway ? 0 : listing.priceCents);

const passesFilters = (listing, criteria) =>
  ['active', 'reserved'].includes(listing.status) &&
  (listing.isGiveaway
    ? criteria.freeOnly || criteria.includeFree
    : !criteria.freeOnly) &&
  getPrice(listing) >= (criteria.minPriceCents ?? 0) &&
  getPrice(listing) <= (criteria.maxPriceCents ?? Infinity) &&
  [null, listing.category].includes(criteria.category) &&
  [null, listing.condition].includes(criteria.condition) &&
  getDistanceKm(criteria.origin, listing) <= (criteria.radiusKm ?? Infinity);

const getSortKey = (listing, { sort, origin }) => [
  ...{
    newest: [],
    priceAscending: [getPrice(listing)],
    priceDescending: [-getPrice(listing)],
    nearest: [getDistanceKm(origin, listing), listing.lat, listing.lng],
  }[sort],
  -listing.createdAt,
  getPrice(listing),
  CATEGORIES.indexOf(listing.category),
  CONDITIONS.indexOf(listing.condition),
  listing.lat,
  listing.lng,
  listing.id,
];

const compareSortKeys = (left, right) => {
  const index = left.findIndex((value, keyIndex) => value !== right[keyIndex]);
  return left[index] < right[index] ? -1 : 1;
};

const getTier = (listing, stems) => {
  const hasAllStems = available =>
    stems.every(stem => available.includes(stem));
  const titleStems = extractStems(listing.title);
  if (hasAllStems(titleStems.slice(0, INDEXED_TITLE_STEM_COUNT))) {
    return 'title';
  }
  return hasAllStems([...titleStems, ...extractStems(listing.description)])
    ? 'description'
    : null;
};

/** Returns every match, in order, as "tier:id". `criteria.origin` must be set. */
export const searchByBruteForce = (listings, criteria) => {
  const stems = extractStems(criteria.text);
  const sortedListings = listings
    .filter(listing => passesFilters(listing, criteria))
    .sort((left, right) =>
      compareSortKeys(getSortKey(left, criteria), getSortKey(right, criteria)),
    );
  return ['title', 'description'].flatMap(tier =>
    sortedListings
      .filter(listing => getTier(listing, stems) === tier)
      .map(({ id }) => `${tier}:${id}`),
  );
};
