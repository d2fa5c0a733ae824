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

const proposeChanges = async (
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
  const keepIfEffective = async (
    relaxation: Relaxation,
  ): Promise<Relaxation[]> => {
    const relaxedQuery = { ...query, ...relaxation.changes };
    const isEffective =
      hasParts(relaxedQuery) &&
      (await hasMatches(index, buildCriteria(relaxedQuery, userOrigin)));
    return isEffective ? [relaxation] : [];
  };

  const criteria = buildCriteria(query, userOrigin);
  const parts = listFilterParts(query);
  const relaxationsByPart = await Promise.all(
    parts.map(async part =>
      keepIfEffective({
        part,
        changes: await proposeChanges(index, criteria, part),
      }),
    ),
  );
  const relaxations = relaxationsByPart.flat();
  return relaxations.length === 0 && parts.length > 1
    ? keepIfEffective({ part: 'allFilters', changes: NO_FILTERS })
    : relaxations;
};
