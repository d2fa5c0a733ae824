import type { SearchCriteria } from '../../models/search';
import type { ListingIndex } from '../../repository/ListingIndex';
import { getMatchTier, matchesFilters } from './matchListing';
import { createNearestStrategy } from './nearestStrategy';
import { getCriteriaRanges } from './ranges';
import {
  type MatchRequest,
  type MatchResult,
  readMatches,
  switchToRarestKey,
} from './readMatches';
import { createSequentialStrategy, type ScanStrategy } from './scanStrategy';
import { listDescriptionTierKeys, listTitleTierKeys } from './searchKeys';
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

/** The corners of a radius's octagon lie outside its circle. */
const RADIUS_READS_PER_MATCH = 1.15;

const selectStrategy = ({ criteria, stems }: TierSearch): ScanStrategy => {
  const { sort, origin } = criteria;
  if (sort !== 'nearest') {
    return createSequentialStrategy(sort);
  }
  return origin
    ? createNearestStrategy(origin, stems.length === 0)
    : createSequentialStrategy('newest');
};

/** Reads the next page of the tier that `cursor` points into. */
export const searchTier = async (
  index: ListingIndex,
  search: TierSearch,
  { tier, state, returnedIds }: SearchCursor,
): Promise<MatchResult> => {
  const { criteria, stems, pageSize, readBudget } = search;
  const excludedIds = new Set(returnedIds);
  const request: MatchRequest = {
    index,
    strategy: selectStrategy(search),
    ranges: getCriteriaRanges(criteria),
    isMatch: listing =>
      !excludedIds.has(listing.id) &&
      matchesFilters(listing, criteria) &&
      getMatchTier(listing, stems) === tier,
    initialReadsPerMatch:
      criteria.radiusKm === null ? 1 : RADIUS_READS_PER_MATCH,
    pageSize,
    readBudget,
  };
  if (state) {
    return readMatches(request, state);
  }

  const [key, ...alternativeKeys] =
    tier === 'title'
      ? listTitleTierKeys(stems, criteria)
      : listDescriptionTierKeys(stems);
  if (!key || request.ranges.some(range => range.start >= range.end)) {
    return NO_MATCHES;
  }
  const scans = request.strategy.initialScans;
  const initialState = { key, alternativeKeys, scans, candidates: [] };
  return readMatches(
    request,
    // The description tier's budget is too small to spend on a guessed key.
    tier === 'description'
      ? await switchToRarestKey(request, initialState)
      : initialState,
  );
};
