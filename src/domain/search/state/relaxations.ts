import type { Position } from '../../models/place';
import { RADIUS_OPTIONS_KM, type SearchCriteria } from '../../models/search';
import type { ListingIndex } from '../../repository/ListingIndex';
import { buildCriteria } from './buildCriteria';
import { hasMatches, sampleMatches } from './sampleMatches';
import {
  type FilterPart,
  getClearedFields,
  hasParts,
  listFilterParts,
} from './searchParts';
import {
  NO_FILTERS,
  type ResolvedQuery,
  type SearchFilters,
} from './searchQuery';

export interface Relaxation {
  part: FilterPart | 'allFilters';
  changes: Partial<SearchFilters>;
}

/** Returns the smallest wider radius that has a match, else null: all of Slovakia. */
const findWiderRadiusKm = async (
  index: ListingIndex,
  criteria: SearchCriteria,
): Promise<number | null> => {
  const widerRadiiKm = RADIUS_OPTIONS_KM.filter(
    radiusKm => radiusKm > (criteria.radiusKm ?? Infinity),
  );
  const hasMatchesByRadius = await Promise.all(
    widerRadiiKm.map(radiusKm => hasMatches(index, { ...criteria, radiusKm })),
  );
  return widerRadiiKm[hasMatchesByRadius.indexOf(true)] ?? null;
};

/** Returns the price of the cheapest match above the ceiling, or null without one. */
const findLowestPriceCents = async (
  index: ListingIndex,
  criteria: SearchCriteria,
): Promise<number | null> => {
  const matches = await sampleMatches(
    index,
    { ...criteria, maxPriceCents: null, sort: 'priceAscending' },
    1,
  );
  const prices = matches.flatMap(({ priceCents }) => priceCents ?? []);
  return prices.length > 0 ? Math.min(...prices) : null;
};

/** An area keeps its town, from which distances are still measured. */
const getWidestChanges = (part: FilterPart): Partial<SearchFilters> =>
  part === 'area' ? { radiusKm: null } : getClearedFields(part);

const findSmallestChanges = async (
  index: ListingIndex,
  criteria: SearchCriteria,
  part: FilterPart,
): Promise<Partial<SearchFilters>> => {
  switch (part) {
    case 'area':
      return { radiusKm: await findWiderRadiusKm(index, criteria) };
    case 'maxPrice':
      return { maxPriceCents: await findLowestPriceCents(index, criteria) };
    default:
      return getClearedFields(part);
  }
};

/**
 * For a search without results: lists the changes to one filter that give
 * results. When there is none, it tries the search without any filter.
 */
export const findRelaxations = async (
  index: ListingIndex,
  query: ResolvedQuery,
  userOrigin: Position | null,
): Promise<Relaxation[]> => {
  const hasMatchesAfter = async (
    changes: Partial<SearchFilters>,
  ): Promise<boolean> => {
    const relaxedQuery = { ...query, ...changes };
    return (
      hasParts(relaxedQuery) &&
      hasMatches(index, buildCriteria(relaxedQuery, userOrigin))
    );
  };

  const criteria = buildCriteria(query, userOrigin);
  const relaxPart = async (part: FilterPart): Promise<Relaxation[]> =>
    (await hasMatchesAfter(getWidestChanges(part)))
      ? [{ part, changes: await findSmallestChanges(index, criteria, part) }]
      : [];

  const parts = listFilterParts(query);
  const relaxations = (await Promise.all(parts.map(relaxPart))).flat();
  if (relaxations.length > 0 || parts.length <= 1) {
    return relaxations;
  }
  return (await hasMatchesAfter(NO_FILTERS))
    ? [{ part: 'allFilters', changes: NO_FILTERS }]
    : [];
};
