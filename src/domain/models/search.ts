import type { Category, Condition } from './listing';
import type { Position } from './place';

export const SORT_ORDERS = [
  'newest',
  'priceAscending',
  'priceDescending',
  'nearest',
] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

export const RADIUS_OPTIONS_KM = [5, 10, 25, 50, 100] as const;

export interface ParsedQuery {
  /** The remaining words, as typed. */
  text: string;
  category: Category | null;
  minPriceCents: number | null;
  maxPriceCents: number | null;
  condition: Condition | null;
  freeOnly: boolean;
  /** The official name of a bundled town. */
  town: string | null;
  radiusKm: number | null;
}

export interface SearchCriteria extends Omit<ParsedQuery, 'town'> {
  includeFree: boolean;
  /** Required by `radiusKm` and by the `nearest` sort order. */
  origin: Position | null;
  sort: SortOrder;
}

/** The Home feed: the newest priced listings nationwide. */
export const DEFAULT_CRITERIA: SearchCriteria = {
  text: '',
  category: null,
  minPriceCents: null,
  maxPriceCents: null,
  condition: null,
  freeOnly: false,
  includeFree: false,
  origin: null,
  radiusKm: null,
  sort: 'newest',
};
