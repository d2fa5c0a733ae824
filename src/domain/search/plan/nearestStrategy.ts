import type { Position } from '../../models/place';
import { getDistanceKm, roundPosition } from '../../places/distance';
import type { IndexValue } from '../../repository/ListingIndex';
import { getAxisDistanceKm } from './geometry';
import {
  getEntryPosition,
  getQuadrant,
  getQuadrantRanges,
  QUADRANT_NAMES,
} from './quadrants';
import { getRadiusRanges } from './ranges';
import type { Batch, Scan, ScanStrategy } from './scanStrategy';

/** Absorbs the rounding difference between two distance formulas. */
const EPSILON_KM = 1e-6;

/** The four first batches together slightly exceed a page, which yields a cutoff. */
const FIRST_BATCH_PAGE_FRACTION = 0.3;

/** A quadrant is not in distance order, so some of a batch lands beyond the page. */
const QUADRANT_SURPLUS_COUNT = 2;

/** A point with this many candidates probably has enough to fill the page. */
const DENSE_POINT_CANDIDATE_COUNT = 4;

/**
 * Thousands of listings can share a town's centre. The quadrant scan skips the
 * rest of its last point, and a point scan reads it only if a page needs it.
 */
const splitQuadrantScan = (
  origin: Position,
  { indexName }: Scan,
  lastValues: IndexValue[],
): Scan[] => {
  const quadrant = getQuadrant(indexName);
  const point = getEntryPosition(quadrant, lastValues);
  const { axis } = quadrant;
  return [
    { indexName, startAfter: lastValues, point },
    {
      indexName,
      startAfter: lastValues.slice(0, 2),
      minDistanceKm: getAxisDistanceKm(origin, axis, point[axis]) - EPSILON_KM,
    },
  ];
};

const planQuadrantBatch = (
  origin: Position,
  scan: Scan,
  missingCount: number,
  cutoffKm: number,
): Batch => ({
  scan,
  ranges: getQuadrantRanges(origin, getQuadrant(scan.indexName), cutoffKm),
  matchCount: scan.startAfter
    ? missingCount + QUADRANT_SURPLUS_COUNT
    : missingCount * FIRST_BATCH_PAGE_FRACTION,
  continueAfterFullBatch: lastValues =>
    splitQuadrantScan(origin, scan, lastValues),
  continueAfterShortBatch: startAfter =>
    Number.isFinite(cutoffKm)
      ? [{ ...scan, startAfter, minDistanceKm: cutoffKm }]
      : [],
});

const planPointBatch = (
  scan: Scan,
  point: Position,
  missingCount: number,
): Batch => ({
  scan,
  ranges: getRadiusRanges(point, 0),
  matchCount: missingCount,
  continueAfterFullBatch: startAfter => [{ ...scan, startAfter }],
  continueAfterShortBatch: () => [],
});

/**
 * Scans the searcher's own point and the four quadrants around it. Listings at
 * one point come newest first. With `isCommonKey`, the own point is expected to
 * fill the page, so the first round looks no further.
 */
export const createNearestStrategy = (
  origin: Position,
  isCommonKey: boolean,
): ScanStrategy => {
  const comparePositions = (left: Position, right: Position): number =>
    getDistanceKm(origin, left) - getDistanceKm(origin, right) ||
    left.lat - right.lat ||
    left.lng - right.lng;

  const getMinDistanceKm = ({ point, minDistanceKm = 0 }: Scan): number =>
    point ? getDistanceKm(origin, point) : minDistanceKm;

  const countPreceding = (scan: Scan, candidates: Position[]): number =>
    candidates.filter(candidate =>
      scan.point
        ? comparePositions(candidate, scan.point) <= 0
        : getDistanceKm(origin, candidate) < getMinDistanceKm(scan),
    ).length;

  const isDensePointScan = (
    { point, startAfter }: Scan,
    candidates: Position[],
  ): boolean =>
    point !== undefined &&
    (startAfter
      ? candidates.filter(other => comparePositions(other, point) === 0)
          .length >= DENSE_POINT_CANDIDATE_COUNT
      : isCommonKey);

  /** Estimates where the page ends. Too low a value only costs another round. */
  const estimateCutoffKm = (
    scans: Scan[],
    candidates: Position[],
    pageSize: number,
  ): number => {
    const lastCandidate = candidates[pageSize - 1];
    const denseScans = scans.filter(scan => isDensePointScan(scan, candidates));
    return (
      Math.min(
        lastCandidate ? getDistanceKm(origin, lastCandidate) : Infinity,
        ...denseScans.map(getMinDistanceKm),
      ) + EPSILON_KM
    );
  };

  return {
    initialScans: [
      { indexName: 'north', startAfter: null, point: roundPosition(origin) },
      ...QUADRANT_NAMES.map(indexName => ({ indexName, startAfter: null })),
    ],
    // The sort is stable, and a point's listings are read in index order.
    sortCandidates: candidates => [...candidates].sort(comparePositions),
    countPreceding,
    planBatches: (scans, candidates, pageSize) => {
      const cutoffKm = estimateCutoffKm(scans, candidates, pageSize);
      return scans
        .filter(scan => getMinDistanceKm(scan) < cutoffKm)
        .map(scan => {
          const missingCount = pageSize - countPreceding(scan, candidates);
          return scan.point
            ? planPointBatch(scan, scan.point, missingCount)
            : planQuadrantBatch(origin, scan, missingCount, cutoffKm);
        });
    },
  };
};
