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
  /** Added to the ranges of the criteria. */
  ranges: FieldRange[];
  /** The fraction of the page's missing matches to request from this scan. */
  share: number;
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
  /** `cutoff` is the candidate that would end the page, if there are enough. */
  planBatch(scan: Scan, cutoff: Listing | undefined): Batch;
}

/** For the sort orders that equal the order of one index. */
export const createSequentialStrategy = (
  indexName: IndexName,
): ScanStrategy => ({
  initialScans: [{ indexName, startAfter: null }],
  sortCandidates: candidates => candidates,
  countPreceding: (_scan, candidates) => candidates.length,
  planBatch: () => ({
    ranges: [],
    share: 1,
    continueAfterFullBatch: startAfter => [{ indexName, startAfter }],
    continueAfterShortBatch: () => [],
  }),
});
