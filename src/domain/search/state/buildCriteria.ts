import type { Position } from '../../models/place';
import type { SearchCriteria } from '../../models/search';
import type { ResolvedQuery } from './searchQuery';

/** About 100 m, so that GPS noise does not start a new search. */
const ORIGIN_DECIMAL_PLACES = 3;

const roundOrigin = ({ lat, lng }: Position): Position => ({
  lat: Number(lat.toFixed(ORIGIN_DECIMAL_PLACES)),
  lng: Number(lng.toFixed(ORIGIN_DECIMAL_PLACES)),
});

export const needsOrigin = ({
  radiusKm,
  sort,
}: Pick<ResolvedQuery, 'radiusKm' | 'sort'>): boolean =>
  radiusKm !== null || sort === 'nearest';

/** Without a town or `userOrigin`, the radius is off and `nearest` sorts by newest. */
export const buildCriteria = (
  { town, ...query }: ResolvedQuery,
  userOrigin: Position | null,
): SearchCriteria => {
  const origin = town ?? userOrigin;
  if (origin && needsOrigin(query)) {
    return { ...query, origin: roundOrigin(origin) };
  }
  return {
    ...query,
    origin: null,
    radiusKm: null,
    sort: query.sort === 'nearest' ? 'newest' : query.sort,
  };
};
