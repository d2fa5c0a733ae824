import { LIMITS } from '../../models/limits';
import type { Listing } from '../../models/listing';
import type { ListingIndex } from '../../repository/ListingIndex';
import { buildIndexQuery } from './indexQuery';
import type { FieldRange } from './ranges';
import type { Batch, Scan, ScanStrategy } from './scanStrategy';
import type { TierState } from './searchPage';
import { selectRarestKey } from './selectRarestKey';

export interface MatchRequest {
  index: ListingIndex;
  strategy: ScanStrategy;
  ranges: FieldRange[];
  /** The checks that the index cannot make. */
  isMatch(listing: Listing): boolean;
  /** The documents expected per match, before any is read. */
  initialReadsPerMatch: number;
  pageSize: number;
  /** The maximum number of documents to read. */
  readBudget: number;
}

export interface MatchResult {
  matches: Listing[];
  /** Null once the tier is exhausted. */
  nextState: TierState | null;
}

interface PlannedBatch extends Batch {
  limit: number;
}

interface BatchResult {
  scan: Scan;
  readCount: number;
  matches: Listing[];
  nextScans: Scan[];
}

/** Above this, counting the alternative keys is cheaper than reading on. */
const MAX_UNCOUNTED_READS_PER_MATCH = 4;

/** Plans the next round, over the scans whose unread entries could be on the page. */
const planRound = (
  { strategy, pageSize }: MatchRequest,
  { scans, candidates }: TierState,
  readsPerMatch: number,
  remainingBudget: number,
): PlannedBatch[] => {
  const requiredScans = scans.filter(
    scan => strategy.countPreceding(scan, candidates) < pageSize,
  );
  const batches = strategy
    .planBatches(requiredScans, candidates, pageSize)
    .slice(0, remainingBudget);
  return batches.map(batch => ({
    ...batch,
    limit: Math.min(
      Math.ceil(batch.matchCount * readsPerMatch),
      Math.floor(remainingBudget / batches.length),
      LIMITS.maxListingQueryLimit,
    ),
  }));
};

const readBatch = async (
  { index, ranges, isMatch }: MatchRequest,
  key: string,
  batch: PlannedBatch,
): Promise<BatchResult> => {
  const { indexName, startAfter } = batch.scan;
  const entries = await index.readEntries(
    buildIndexQuery({
      key,
      indexName,
      ranges: [...ranges, ...batch.ranges],
      startAfter,
      limit: batch.limit,
    }),
  );
  const lastValues = entries.at(-1)?.orderValues ?? startAfter;
  return {
    scan: batch.scan,
    readCount: entries.length,
    matches: entries.flatMap(({ listing }) =>
      listing && isMatch(listing) ? [listing] : [],
    ),
    nextScans:
      lastValues && entries.length === batch.limit
        ? batch.continueAfterFullBatch(lastValues)
        : batch.continueAfterShortBatch(lastValues),
  };
};

const mergeResults = (
  strategy: ScanStrategy,
  state: TierState,
  results: BatchResult[],
): TierState => {
  // An edit between two reads can return one listing twice.
  const candidatesById = new Map(
    [...state.candidates, ...results.flatMap(result => result.matches)].map(
      listing => [listing.id, listing],
    ),
  );
  return {
    ...state,
    scans: state.scans.flatMap(
      scan => results.find(result => result.scan === scan)?.nextScans ?? scan,
    ),
    candidates: strategy.sortCandidates([...candidatesById.values()]),
  };
};

/** Counts rejected documents double: a spare read is cheaper than a round trip. */
const estimateReadsPerMatch = (readCount: number, matchCount: number): number =>
  1 + (2 * (readCount - matchCount)) / (matchCount + 1);

/** The scans keep their positions, since an index orders every key's entries alike. */
export const switchToRarestKey = async (
  { index, ranges }: MatchRequest,
  state: TierState,
): Promise<TierState> => {
  if (state.alternativeKeys.length === 0) {
    return state;
  }
  const keys = [state.key, ...state.alternativeKeys];
  const key = await selectRarestKey(index, keys, ranges);
  return key ? { ...state, key, alternativeKeys: [] } : { ...state, scans: [] };
};

const splitFinalMatches = (
  { strategy, pageSize }: MatchRequest,
  state: TierState,
): MatchResult => {
  const finalCount = Math.min(
    pageSize,
    ...state.scans.map(scan => strategy.countPreceding(scan, state.candidates)),
  );
  const candidates = state.candidates.slice(finalCount);
  const isExhausted = state.scans.length === 0 && candidates.length === 0;
  return {
    matches: state.candidates.slice(0, finalCount),
    nextState: isExhausted ? null : { ...state, candidates },
  };
};

/** Reads, in rounds of parallel queries, until a page is final or the budget is spent. */
export const readMatches = async (
  request: MatchRequest,
  initialState: TierState,
): Promise<MatchResult> => {
  const { strategy, readBudget, initialReadsPerMatch } = request;
  let state = initialState;
  let readCount = 0;
  let readsPerMatch = initialReadsPerMatch;
  const planNextRound = (): PlannedBatch[] =>
    planRound(request, state, readsPerMatch, readBudget - readCount);

  while (planNextRound().length > 0) {
    if (readsPerMatch > MAX_UNCOUNTED_READS_PER_MATCH) {
      state = await switchToRarestKey(request, state);
    }
    const { key } = state;
    const results = await Promise.all(
      planNextRound().map(batch => readBatch(request, key, batch)),
    );
    state = mergeResults(strategy, state, results);
    readCount += results.reduce((sum, result) => sum + result.readCount, 0);
    readsPerMatch = estimateReadsPerMatch(
      readCount,
      state.candidates.length - initialState.candidates.length,
    );
  }
  return splitFinalMatches(request, state);
};
