import { LIMITS } from '../../models/limits';
import type { Listing } from '../../models/listing';
import type { ListingIndex } from '../../repository/ListingIndex';
import { buildIndexQuery } from './indexQuery';
import type { FieldRange } from './ranges';
import type { Batch, Scan, ScanStrategy } from './scanStrategy';
import type { TierState } from './searchPage';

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
  scan: Scan;
  limit: number;
}

interface BatchResult {
  readCount: number;
  matches: Listing[];
  nextScans: Scan[];
}

/** Plans a batch for each scan whose unread entries could be on the page. */
const planBatches = (
  { strategy, pageSize }: MatchRequest,
  { scans, candidates }: TierState,
  readsPerMatch: number,
  remainingBudget: number,
): PlannedBatch[] => {
  const countMissing = (scan: Scan): number =>
    pageSize - strategy.countPreceding(scan, candidates);
  const requiredScans = scans
    .filter(scan => countMissing(scan) > 0)
    .slice(0, remainingBudget);
  return requiredScans.map(scan => {
    const batch = strategy.planBatch(scan, candidates[pageSize - 1]);
    const limit = Math.min(
      Math.ceil(countMissing(scan) * batch.share * readsPerMatch),
      Math.floor(remainingBudget / requiredScans.length),
      LIMITS.maxListingQueryLimit,
    );
    return { ...batch, scan, limit };
  });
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

const estimateReadsPerMatch = (readCount: number, matchCount: number): number =>
  1 + (2 * (readCount - matchCount)) / (matchCount + 1);

/** Reads, in rounds of parallel queries, until a page is final or the budget is spent. */
export const readMatches = async (
  request: MatchRequest,
  initialState: TierState,
): Promise<MatchResult> => {
  const { strategy, pageSize, readBudget, initialReadsPerMatch } = request;
  const { key } = initialState;
  let { scans, candidates } = initialState;
  let readCount = 0;
  let batches = planBatches(
    request,
    initialState,
    initialReadsPerMatch,
    readBudget,
  );

  while (batches.length > 0) {
    const results = await Promise.all(
      batches.map(batch => readBatch(request, key, batch)),
    );
    const advancedScans = batches.map(batch => batch.scan);
    scans = [
      ...scans.filter(scan => !advancedScans.includes(scan)),
      ...results.flatMap(result => result.nextScans),
    ];
    candidates = strategy.sortCandidates([
      ...candidates,
      ...results.flatMap(result => result.matches),
    ]);
    readCount += results.reduce((sum, result) => sum + result.readCount, 0);
    const matchCount = candidates.length - initialState.candidates.length;
    batches = planBatches(
      request,
      { key, scans, candidates },
      estimateReadsPerMatch(readCount, matchCount),
      readBudget - readCount,
    );
  }

  const finalCount = Math.min(
    pageSize,
    ...scans.map(scan => strategy.countPreceding(scan, candidates)),
  );
  const remaining = candidates.slice(finalCount);
  const isExhausted = scans.length === 0 && remaining.length === 0;
  return {
    matches: candidates.slice(0, finalCount),
    nextState: isExhausted ? null : { key, scans, candidates: remaining },
  };
};
