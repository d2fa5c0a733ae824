import type { Position } from '../../models/place';
import { getDistanceKm } from '../../places/distance';
import type { IndexValue } from '../../repository/ListingIndex';
import {
  type Axis,
  EPSILON_DEGREES,
  getAxisDistanceKm,
  getCoordinates,
  getMaxOffsets,
} from './geometry';
import { type FieldRange, getRadiusRanges, type RangeField } from './ranges';
import type { Batch, Scan, ScanStrategy } from './scanStrategy';

type Sign = 1 | -1;

/** The diagonals through the origin cut the map into four quadrants. */
interface Quadrant {
  axis: Axis;
  axisSign: Sign;
  uSign: Sign;
  vSign: Sign;
}

const QUADRANT_NAMES = ['north', 'south', 'east', 'west'] as const;
type QuadrantName = (typeof QUADRANT_NAMES)[number];

const QUADRANTS: Record<QuadrantName, Quadrant> = {
  north: { axis: 'lat', axisSign: 1, uSign: 1, vSign: 1 },
  south: { axis: 'lat', axisSign: -1, uSign: -1, vSign: -1 },
  east: { axis: 'lng', axisSign: 1, uSign: 1, vSign: -1 },
  west: { axis: 'lng', axisSign: -1, uSign: -1, vSign: 1 },
};

/** Absorbs the rounding difference between two distance formulas. */
const EPSILON_KM = 1e-6;

/** Four first batches together slightly exceed a page, which yields a cutoff. */
const FIRST_BATCH_SHARE = 0.3;

const getQuadrant = (scan: Scan): Quadrant =>
  QUADRANTS[scan.indexName as QuadrantName];

/** Returns the values above (`sign` 1) or below (`sign` -1) `boundary`. */
const getOneSidedRange = (
  field: RangeField,
  boundary: number,
  sign: number,
): FieldRange =>
  sign > 0
    ? { field, start: boundary, end: Infinity }
    : { field, start: -Infinity, end: boundary };

const getQuadrantRanges = (
  origin: Position,
  { axis, axisSign, uSign, vSign }: Quadrant,
  maxDistanceKm: number,
): FieldRange[] => {
  const { u, v } = getCoordinates(origin);
  const maxOffset = getMaxOffsets(origin, maxDistanceKm)[axis];
  return [
    getOneSidedRange('u', u, uSign),
    getOneSidedRange('v', v, vSign),
    // Implied by u and v, but only the leading field tells the server where to start.
    getOneSidedRange(axis, origin[axis] - axisSign * EPSILON_DEGREES, axisSign),
    getOneSidedRange(axis, origin[axis] + axisSign * maxOffset, -axisSign),
  ];
};

/**
 * Thousands of listings can share a town's centre. The quadrant scan skips the
 * rest of its last point, and a point scan reads it only if a page needs it.
 */
const splitQuadrantScan = (
  origin: Position,
  scan: Scan,
  lastValues: IndexValue[],
): Scan[] => {
  const { axis } = getQuadrant(scan);
  const [first, second] = lastValues as [number, number];
  const point =
    axis === 'lat' ? { lat: first, lng: second } : { lat: second, lng: first };
  return [
    { indexName: scan.indexName, startAfter: lastValues, point },
    {
      indexName: scan.indexName,
      startAfter: [first, second],
      minDistanceKm: getAxisDistanceKm(origin, axis, first) - EPSILON_KM,
    },
  ];
};

const planQuadrantBatch = (
  origin: Position,
  scan: Scan,
  cutoff: Position | undefined,
): Batch => {
  // Nothing beyond the cutoff can be on this page.
  const maxDistanceKm = cutoff
    ? getDistanceKm(origin, cutoff) + EPSILON_KM
    : Infinity;
  return {
    ranges: getQuadrantRanges(origin, getQuadrant(scan), maxDistanceKm),
    share: scan.startAfter ? 1 : FIRST_BATCH_SHARE,
    continueAfterFullBatch: lastValues =>
      splitQuadrantScan(origin, scan, lastValues),
    continueAfterShortBatch: startAfter =>
      cutoff ? [{ ...scan, startAfter, minDistanceKm: maxDistanceKm }] : [],
  };
};

const planPointBatch = (scan: Scan, point: Position): Batch => ({
  ranges: getRadiusRanges(point, 0),
  share: 1,
  continueAfterFullBatch: startAfter => [{ ...scan, startAfter }],
  continueAfterShortBatch: () => [],
});

/** Scans outward in each quadrant. Listings at one point come newest first. */
export const createNearestStrategy = (origin: Position): ScanStrategy => {
  const comparePositions = (left: Position, right: Position): number =>
    getDistanceKm(origin, left) - getDistanceKm(origin, right) ||
    left.lat - right.lat ||
    left.lng - right.lng;

  return {
    initialScans: QUADRANT_NAMES.map(indexName => ({
      indexName,
      startAfter: null,
    })),
    // The read order breaks ties: it is the index order within a point.
    sortCandidates: candidates => [...candidates].sort(comparePositions),
    countPreceding: ({ point, minDistanceKm = 0 }, candidates) =>
      candidates.filter(candidate =>
        point
          ? comparePositions(candidate, point) <= 0
          : getDistanceKm(origin, candidate) < minDistanceKm,
      ).length,
    planBatch: (scan, cutoff) =>
      scan.point
        ? planPointBatch(scan, scan.point)
        : planQuadrantBatch(origin, scan, cutoff),
  };
};
