import type { Listing } from '../../models/listing';
import type { Position } from '../../models/place';
import type { IndexValue } from '../../repository/ListingIndex';
import type { IndexName } from './indexQuery';
import type { FieldRange } from './ranges';

/** A resumable scan of one index, as plain JSON. */
export interface Scan {
  indexName: IndexName;
  startAfter: IndexValue[] | null;
  /** Quadrant scans: no unread entry is nearer than this. */
  minDistanceKm?: number;
  /** Point scans: the position that all of the scan's entries share. */
  point?: Position;
}

/** The next query of a scan. */
export interface Batch {
  scan: Scan;
  /** Added to the ranges of the criteria. */
  ranges: FieldRange[];
  /** How many matches the query should yield. */
  matchCount: number;
  /** Returns the scans that cover the rest, after a batch that reached its limit. */
  continueAfterFullBatch(lastValues: IndexValue[]): Scan[];
  /** Returns the scans that cover the rest, after a batch that exhausted `ranges`. */
  continueAfterShortBatch(lastValues: IndexValue[] | null): Scan[];
}

/** How a sort order maps to index scans. */
export interface ScanStrategy {
  initialScans: Scan[];
  sortCandidates(candidates: Listing[]): Listing[];
  /** Counts the sorted `candidates` that precede every unread entry of `scan`. */
  countPreceding(scan: Scan, candidates: Listing[]): number;
  /** Plans the next round, for at least one of the `scans` that the page needs. */
  planBatches(scans: Scan[], candidates: Listing[], pageSize: number): Batch[];
}

/** For the sort orders that equal the order of one index. */
export const createSequentialStrategy = (
  indexName: IndexName,
): ScanStrategy => ({
  initialScans: [{ indexName, startAfter: null }],
  sortCandidates: candidates => candidates,
  countPreceding: (_scan, candidates) => candidates.length,
  planBatches: (scans, candidates, pageSize) =>
    scans.map(scan => ({
      scan,
      ranges: [],
      matchCount: pageSize - candidates.length,
      continueAfterFullBatch: startAfter => [{ indexName, startAfter }],
      continueAfterShortBatch: () => [],
    })),
});
