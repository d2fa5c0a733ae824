import type { Position } from '../../models/place';
import { roundPosition } from '../../places/distance';
import type { IndexValue } from '../../repository/ListingIndex';
import { type Axis, getCoordinates, getMaxOffsets } from './geometry';
import type { IndexName } from './indexQuery';
import type { FieldRange, RangeField } from './ranges';

type Sign = 1 | -1;

/** One of the four parts into which two diagonals cut the map. */
interface Quadrant {
  axis: Axis;
  axisSign: Sign;
  uSign: Sign;
  vSign: Sign;
}

export const QUADRANT_NAMES = ['north', 'south', 'east', 'west'] as const;
type QuadrantName = (typeof QUADRANT_NAMES)[number];

const QUADRANTS: Record<QuadrantName, Quadrant> = {
  north: { axis: 'lat', axisSign: 1, uSign: 1, vSign: 1 },
  south: { axis: 'lat', axisSign: -1, uSign: -1, vSign: -1 },
  east: { axis: 'lng', axisSign: 1, uSign: 1, vSign: -1 },
  west: { axis: 'lng', axisSign: -1, uSign: -1, vSign: 1 },
};

export const getQuadrant = (indexName: IndexName): Quadrant =>
  QUADRANTS[indexName as QuadrantName];

/** Returns the values above (`sign` 1) or below (`sign` -1) `boundary`. */
const getOneSidedRange = (
  field: RangeField,
  boundary: number,
  sign: number,
): FieldRange =>
  sign > 0
    ? { field, start: boundary, end: Infinity }
    : { field, start: -Infinity, end: boundary };

/**
 * The quadrants meet at the rounded `origin` and exclude it, so that none has
 * to skip the index entries of the searcher's own town centre.
 */
export const getQuadrantRanges = (
  origin: Position,
  { axis, axisSign, uSign, vSign }: Quadrant,
  maxDistanceKm: number,
): FieldRange[] => {
  const center = getCoordinates(roundPosition(origin));
  const minOffset = getMaxOffsets(center, 0)[axis];
  const maxOffset = getMaxOffsets(origin, maxDistanceKm)[axis];
  return [
    getOneSidedRange('u', center.u, uSign),
    getOneSidedRange('v', center.v, vSign),
    getOneSidedRange(axis, center[axis] + axisSign * minOffset, axisSign),
    getOneSidedRange(axis, origin[axis] + axisSign * maxOffset, -axisSign),
  ];
};

/** A quadrant's index leads with its axis, followed by the other coordinate. */
export const getEntryPosition = (
  { axis }: Quadrant,
  orderValues: IndexValue[],
): Position => {
  const [first, second] = orderValues as [number, number];
  return axis === 'lat'
    ? { lat: first, lng: second }
    : { lat: second, lng: first };
};
