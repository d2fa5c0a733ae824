import { type QueryPart, removeQueryPart } from '../query/removeQueryPart';
import {
  NO_FILTERS,
  type ResolvedQuery,
  resolveQuery,
  type SearchFilters,
  type SearchQuery,
} from './searchQuery';

const FILTER_PARTS = [
  'minPrice',
  'maxPrice',
  'giveaways',
  'category',
  'condition',
  'area',
] as const;
export type FilterPart = (typeof FILTER_PARTS)[number];

/** What one chip displays and removes. */
export type SearchPart = 'text' | FilterPart;

const PART_DEFINITIONS: Record<
  SearchPart,
  { fields: (keyof SearchFilters)[]; typedParts: QueryPart[] }
> = {
  text: { fields: [], typedParts: ['text'] },
  minPrice: { fields: ['minPriceCents'], typedParts: ['minPrice'] },
  maxPrice: { fields: ['maxPriceCents'], typedParts: ['maxPrice'] },
  giveaways: { fields: ['freeOnly', 'includeFree'], typedParts: ['freeOnly'] },
  category: { fields: ['category'], typedParts: ['category'] },
  condition: { fields: ['condition'], typedParts: ['condition'] },
  area: { fields: ['town', 'radiusKm'], typedParts: ['radius', 'town'] },
};

const pickPartFields = (
  filters: SearchFilters,
  part: SearchPart,
): Partial<SearchFilters> =>
  Object.fromEntries(
    PART_DEFINITIONS[part].fields.map(field => [field, filters[field]]),
  );

const listDifferingParts = (
  left: SearchFilters,
  right: SearchFilters,
): FilterPart[] =>
  FILTER_PARTS.filter(
    part =>
      JSON.stringify(pickPartFields(left, part)) !==
      JSON.stringify(pickPartFields(right, part)),
  );

export const listFilterParts = (filters: SearchFilters): FilterPart[] =>
  listDifferingParts(filters, NO_FILTERS);

export const listChangedParts = (
  before: ResolvedQuery,
  after: ResolvedQuery,
): SearchPart[] => {
  const filterParts = listDifferingParts(before, after);
  return before.text === after.text ? filterParts : ['text', ...filterParts];
};

export const listParts = (query: ResolvedQuery): SearchPart[] =>
  listChangedParts({ ...query, ...NO_FILTERS, text: '' }, query);

export const hasParts = (query: ResolvedQuery): boolean =>
  listParts(query).length > 0;

/** Returns the filter values that turn `part` off. */
export const getClearedFields = (part: FilterPart): Partial<SearchFilters> =>
  pickPartFields(NO_FILTERS, part);

/** Removes the wording of `part` too, which would override the new value. */
const replacePart = (
  query: SearchQuery,
  part: SearchPart,
  source: SearchFilters,
): SearchQuery => ({
  ...query,
  raw: PART_DEFINITIONS[part].typedParts.reduce(
    (raw, typedPart) => removeQueryPart(raw, typedPart),
    query.raw,
  ),
  selectedFilters: {
    ...query.selectedFilters,
    ...pickPartFields(source, part),
  },
});

export const removePart = (query: SearchQuery, part: SearchPart): SearchQuery =>
  replacePart(query, part, NO_FILTERS);

/** The wording of every unchanged part stays as typed. */
export const changeFilters = (
  query: SearchQuery,
  changes: Partial<SearchFilters>,
): SearchQuery => {
  const currentFilters = resolveQuery(query);
  const nextFilters = { ...currentFilters, ...changes };
  return listDifferingParts(currentFilters, nextFilters).reduce(
    (changedQuery, part) => replacePart(changedQuery, part, nextFilters),
    query,
  );
};
