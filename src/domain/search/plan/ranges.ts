import { LIMITS } from '../../models/limits';
import type { Position } from '../../models/place';
import type { SearchCriteria } from '../../models/search';
import { getCoordinates, getMaxOffsets } from './geometry';
import { encodeCategory, encodeCondition } from './searchFields';

const COORDINATE_FIELDS = ['lat', 'lng', 'u', 'v'] as const;

export const RANGE_FIELDS = [
  'price',
  'category',
  'condition',
  ...COORDINATE_FIELDS,
] as const;
export type RangeField = (typeof RANGE_FIELDS)[number];

/** The half-open interval [start, end) of a `search` field. Either may be infinite. */
export interface FieldRange {
  field: RangeField;
  start: number;
  end: number;
}

/** A giveaway counts as 0 cents. */
export const getPriceRange = (criteria: SearchCriteria): FieldRange => {
  const { freeOnly, includeFree, minPriceCents, maxPriceCents } = criteria;
  const floorCents = freeOnly || includeFree ? 0 : LIMITS.minPriceCents;
  return {
    field: 'price',
    start: Math.max(floorCents, minPriceCents ?? 0),
    end: freeOnly ? LIMITS.minPriceCents : (maxPriceCents ?? Infinity) + 1,
  };
};

/** An equality filter would need another index for each combination of filters. */
const getCodeRange = (field: RangeField, code: number): FieldRange => ({
  field,
  start: code,
  end: code + 1,
});

/** Returns the octagon around the circle of `radiusKm`. */
export const getRadiusRanges = (
  center: Position,
  radiusKm: number,
): FieldRange[] => {
  const coordinates = getCoordinates(center);
  const offsets = getMaxOffsets(center, radiusKm);
  return COORDINATE_FIELDS.map(field => ({
    field,
    start: coordinates[field] - offsets[field],
    end: coordinates[field] + offsets[field],
  }));
};

export const getCriteriaRanges = (criteria: SearchCriteria): FieldRange[] => {
  const { category, condition, origin, radiusKm } = criteria;
  const ranges = [getPriceRange(criteria)];
  if (category) {
    ranges.push(getCodeRange('category', encodeCategory(category)));
  }
  if (condition) {
    ranges.push(getCodeRange('condition', encodeCondition(condition)));
  }
  if (origin && radiusKm !== null) {
    ranges.push(...getRadiusRanges(origin, radiusKm));
  }
  return ranges;
};
