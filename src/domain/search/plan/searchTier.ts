import { LIMITS } from '../../models/limits';
import type { SearchCriteria } from '../../models/search';
import type { ListingIndex } from '../../repository/ListingIndex';
import { buildIndexQuery } from './indexQuery';
import { getMatchTier, matchesFilters } from './matchListing';
import { createNearestStrategy } from './nearestStrategy';
import { type FieldRange, getCriteriaRanges } from './ranges';
import { type MatchResult, readMatches } from './readMatches';
import { createSequentialStrategy, type ScanStrategy } from './scanStrategy';
import {
  getFullTextKey,
  selectTitleTierKey,
  sortLongestFirst,
} from './searchKeys';
import type { SearchCursor } from './searchPage';

export interface TierSearch {
  /** Its `text` is not read: `stems` stands for it. */
  criteria: SearchCriteria;
  stems: string[];
  pageSize: number;
  /** The maximum number of documents to read. */
  readBudget: number;
}

export const INITIAL_CURSOR: SearchCursor = {
  tier: 'title',
  state: null,
  returnedIds: [],
};

const NO_MATCHES: MatchResult = { matches: [], nextState: null };

const MAX_COUNTED_STEM_COUNT = 5;

/** The corners of a radius's octagon lie outside its circle. */
const RADIUS_READS_PER_MATCH = 1.15;

const selectStrategy = ({ sort, origin }: SearchCriteria): ScanStrategy => {
  if (sort !== 'nearest') {
    return createSequentialStrategy(sort);
  }
  return origin
    ? createNearestStrategy(origin)
    : createSequentialStrategy('newest');
};

/** Returns the key of the rarest stem, or null if no listing in `ranges` has it. */
const selectDescriptionTierKey = async (
  index: ListingIndex,
  stems: string[],
  ranges: FieldRange[],
): Promise<string | null> => {
  const keys = sortLongestFirst(stems)
    .slice(0, MAX_COUNTED_STEM_COUNT)
    .map(getFullTextKey);
  if (keys.length < 2) {
    return keys[0] ?? null;
  }
  const counts = await Promise.all(
    keys.map(key =>
      index.countEntries(
        buildIndexQuery({
          key,
          indexName: 'newest',
          ranges,
          startAfter: null,
          limit: LIMITS.maxListingQueryLimit,
        }),
      ),
    ),
  );
  const minCount = Math.min(...counts);
  return minCount > 0 ? (keys[counts.indexOf(minCount)] ?? null) : null;
};

/** Reads the next page of the tier that `cursor` points into. */
export const searchTier = async (
  index: ListingIndex,
  { criteria, stems, pageSize, readBudget }: TierSearch,
  { tier, state, returnedIds }: SearchCursor,
): Promise<MatchResult> => {
  const ranges = getCriteriaRanges(criteria);
  if (ranges.some(range => range.start >= range.end)) {
    return NO_MATCHES;
  }
  const key =
    tier === 'title'
      ? selectTitleTierKey(stems, criteria)
      : (state?.key ?? (await selectDescriptionTierKey(index, stems, ranges)));
  if (key === null) {
    return NO_MATCHES;
  }
  const strategy = selectStrategy(criteria);
  const excludedIds = new Set(returnedIds);
  return readMatches(
    {
      index,
      strategy,
      ranges,
      isMatch: listing =>
        !excludedIds.has(listing.id) &&
        matchesFilters(listing, criteria) &&
        getMatchTier(listing, stems) === tier,
      initialReadsPerMatch:
        criteria.radiusKm === null ? 1 : RADIUS_READS_PER_MATCH,
      pageSize,
      readBudget,
    },
    state ?? { key, scans: strategy.initialScans, candidates: [] },
  );
};
