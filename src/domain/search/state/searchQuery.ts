import { z } from 'zod';

import { LIMITS } from '../../models/limits';
import { CATEGORIES, CONDITIONS } from '../../models/listing';
import { townSchema } from '../../models/place';
import { SORT_ORDERS, type SortOrder } from '../../models/search';
import { findTownByName } from '../../places/towns';
import { splitContentWords } from '../matching/splitContentWords';
import { EMPTY_QUERY, parseQuery } from '../parseQuery';

export const DEFAULT_TOWN_RADIUS_KM = 25;

export const searchFiltersSchema = z.object({
  category: z.enum(CATEGORIES).nullable(),
  minPriceCents: z.number().nullable(),
  maxPriceCents: z.number().nullable(),
  condition: z.enum(CONDITIONS).nullable(),
  freeOnly: z.boolean(),
  includeFree: z.boolean(),
  /** Replaces the user's origin for this search. */
  town: townSchema.nullable(),
  /** Null is all of Slovakia. */
  radiusKm: z.number().nullable(),
});
export type SearchFilters = z.infer<typeof searchFiltersSchema>;

/** The one query that the text box, the chips and the filter sheet all edit. */
export const searchQuerySchema = z.object({
  /** Free wording, which may contain filters. */
  raw: z.string(),
  /** The filters that were selected outside the text box. */
  selectedFilters: searchFiltersSchema,
  sort: z.enum(SORT_ORDERS),
});
export type SearchQuery = z.infer<typeof searchQuerySchema>;

export interface ResolvedQuery extends SearchFilters {
  /** Empty when `raw` has no searchable word. */
  text: string;
  sort: SortOrder;
}

export const NO_FILTERS: SearchFilters = {
  category: null,
  minPriceCents: null,
  maxPriceCents: null,
  condition: null,
  freeOnly: false,
  includeFree: false,
  town: null,
  radiusKm: null,
};

export const createQuery = (
  raw: string,
  selectedFilters: Partial<SearchFilters> = {},
): SearchQuery => ({
  raw,
  selectedFilters: { ...NO_FILTERS, ...selectedFilters },
  sort: 'newest',
});

/** Such a query is refused: truncating it could remove its price ceiling. */
export const isQueryTooLong = (raw: string): boolean =>
  raw.trim().length > LIMITS.queryMaxLength;

/** Combines the typed filters with the selected ones. A typed filter wins. */
export const resolveQuery = ({
  raw,
  selectedFilters: selected,
  sort,
}: SearchQuery): ResolvedQuery => {
  const typed = isQueryTooLong(raw) ? EMPTY_QUERY : parseQuery(raw);
  const typedTown = typed.town === null ? null : findTownByName(typed.town);
  const defaultRadiusKm = typedTown ? DEFAULT_TOWN_RADIUS_KM : null;
  const freeOnly = typed.freeOnly || selected.freeOnly;
  return {
    text: splitContentWords(typed.text).length > 0 ? typed.text : '',
    category: typed.category ?? selected.category,
    minPriceCents: typed.minPriceCents ?? selected.minPriceCents,
    maxPriceCents: typed.maxPriceCents ?? selected.maxPriceCents,
    condition: typed.condition ?? selected.condition,
    freeOnly,
    includeFree: selected.includeFree && !freeOnly,
    town: typedTown ?? selected.town,
    radiusKm: typed.radiusKm ?? selected.radiusKm ?? defaultRadiusKm,
    sort,
  };
};

export const isPriceRangeInverted = ({
  minPriceCents,
  maxPriceCents,
}: Pick<SearchFilters, 'minPriceCents' | 'maxPriceCents'>): boolean =>
  (minPriceCents ?? 0) > (maxPriceCents ?? Infinity);
