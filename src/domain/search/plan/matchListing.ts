import type { Listing } from '../../models/listing';
import type { SearchCriteria } from '../../models/search';
import { getDistanceKm } from '../../places/distance';
import { getPriceRange } from './ranges';
import { extractFullTextStems } from './searchFields';
import { extractTitleStems } from './searchKeys';
import type { MatchTier } from './searchPage';

/** Repeats the server's filters too, because `search` lags behind an edit. */
export const matchesFilters = (
  listing: Listing,
  criteria: SearchCriteria,
): boolean => {
  const { category, condition, origin, radiusKm } = criteria;
  const priceRange = getPriceRange(criteria);
  const priceCents = listing.priceCents ?? 0;
  return (
    priceCents >= priceRange.start &&
    priceCents < priceRange.end &&
    (!category || listing.category === category) &&
    (!condition || listing.condition === condition) &&
    (!origin || radiusKm === null || getDistanceKm(origin, listing) <= radiusKm)
  );
};

const includesAll = (available: string[], required: string[]): boolean =>
  required.every(stem => available.includes(stem));

/** Returns the first tier in which `listing` has all of `stems`. */
export const getMatchTier = (
  listing: Listing,
  stems: string[],
): MatchTier | null => {
  // The feed has no stems, and must not build the synonym tables at start-up.
  if (
    stems.length === 0 ||
    includesAll(extractTitleStems(listing.title), stems)
  ) {
    return 'title';
  }
  return includesAll(extractFullTextStems(listing), stems)
    ? 'description'
    : null;
};
