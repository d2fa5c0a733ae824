import type { Position } from '../../models/place';
import { EARTH_RADIUS_KM } from '../../places/distance';

/** cos(48.7°): in Slovakia it makes the two diagonals perpendicular. */
export const DIAGONAL_LNG_WEIGHT = 0.66;

/** Widens a range, so that floating-point rounding cannot exclude its edge. */
export const EPSILON_DEGREES = 1e-9;

const RADIANS_PER_DEGREE = Math.PI / 180;
const KM_PER_LAT_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

export type Axis = keyof Position;

export interface Coordinates extends Position {
  u: number;
  v: number;
}

export const getCoordinates = ({ lat, lng }: Position): Coordinates => ({
  lat,
  lng,
  u: lat + DIAGONAL_LNG_WEIGHT * lng,
  v: lat - DIAGONAL_LNG_WEIGHT * lng,
});

/** Returns how far each coordinate can differ from `origin` within `distanceKm`. */
export const getMaxOffsets = (
  origin: Position,
  distanceKm: number,
): Coordinates => {
  const lat = distanceKm / KM_PER_LAT_DEGREE + EPSILON_DEGREES;
  // A degree of longitude is shortest at the circle's poleward edge.
  const polewardLat = Math.min(90, Math.abs(origin.lat) + lat);
  const lng = lat / Math.cos(polewardLat * RADIANS_PER_DEGREE);
  const diagonal = Math.hypot(lat, DIAGONAL_LNG_WEIGHT * lng);
  return { lat, lng, u: diagonal, v: diagonal };
};

/** Returns the distance from `origin` to the parallel or meridian at `degrees`. */
export const getAxisDistanceKm = (
  origin: Position,
  axis: Axis,
  degrees: number,
): number => {
  const offset = Math.abs(degrees - origin[axis]);
  if (axis === 'lat') {
    return offset * KM_PER_LAT_DEGREE;
  }
  return (
    EARTH_RADIUS_KM *
    Math.asin(
      Math.cos(origin.lat * RADIANS_PER_DEGREE) *
        Math.sin(Math.min(90, offset) * RADIANS_PER_DEGREE),
    )
  );
};
