import type { Listing } from '../../models/listing';
import type { SearchCriteria } from '../../models/search';
import type { ListingIndex } from '../../repository/ListingIndex';
import { extractStems } from '../matching/extractStems';
import type { MatchTier } from '../plan/searchPage';
import { INITIAL_CURSOR, searchTier } from '../plan/searchTier';

/** A sampled count above this is a lower bound, displayed as "9+". */
export const MAX_SAMPLED_COUNT = 9;

const TIERS: MatchTier[] = ['title', 'description'];
const TIER_READ_BUDGET = 40;

const sampleTier = async (
  index: ListingIndex,
  criteria: SearchCriteria,
  tier: MatchTier,
  pageSize: number,
): Promise<Listing[]> => {
  const stems = extractStems(criteria.text);
  const { matches } = await searchTier(
    index,
    { criteria, stems, pageSize, readBudget: TIER_READ_BUDGET },
    { ...INITIAL_CURSOR, tier },
  );
  return matches;
};

/** Reads the first `sizePerTier` title matches and description matches, on a small read budget. */
export const sampleMatches = async (
  index: ListingIndex,
  criteria: SearchCriteria,
  sizePerTier: number,
): Promise<Listing[]> => {
  const matchesByTier = await Promise.all(
    TIERS.map(tier => sampleTier(index, criteria, tier, sizePerTier)),
  );
  return matchesByTier.flat();
};

const sampleNewestMatches = (
  index: ListingIndex,
  criteria: SearchCriteria,
  sizePerTier: number,
): Promise<Listing[]> =>
  sampleMatches(index, { ...criteria, sort: 'newest' }, sizePerTier);

/** Reads the more expensive description tier only when no title matches. */
export const hasMatches = async (
  index: ListingIndex,
  criteria: SearchCriteria,
): Promise<boolean> => {
  const newestCriteria: SearchCriteria = { ...criteria, sort: 'newest' };
  for (const tier of TIERS) {
    if ((await sampleTier(index, newestCriteria, tier, 1)).length > 0) {
      return true;
    }
  }
  return false;
};

/** Counts the giveaways that `includeFree` would add to the results. */
export const countExcludedGiveaways = async (
  index: ListingIndex,
  criteria: SearchCriteria,
): Promise<number> => {
  if (criteria.freeOnly || criteria.includeFree) {
    return 0;
  }
  const giveaways = await sampleNewestMatches(
    index,
    { ...criteria, freeOnly: true },
    MAX_SAMPLED_COUNT + 1,
  );
  return giveaways.length;
};

export const countNewMatches = async (
  index: ListingIndex,
  criteria: SearchCriteria,
  lastViewedAt: number,
): Promise<number> => {
  const matches = await sampleNewestMatches(
    index,
    criteria,
    MAX_SAMPLED_COUNT + 1,
  );
  return matches.filter(({ createdAt }) => createdAt > lastViewedAt).length;
};
