import { useMemo } from 'react';

import type { SearchCriteria } from '../../../../domain/models/search';
import { buildCriteria } from '../../../../domain/search/state/buildCriteria';
import { hasParts } from '../../../../domain/search/state/searchParts';
import {
  isQueryTooLong,
  type ResolvedQuery,
  resolveQuery,
} from '../../../../domain/search/state/searchQuery';
import type { SearchState } from '../../../../domain/search/state/searchState';
import { useOrigin } from '../../../store/locationStore';

export interface ResolvedSearch extends SearchState {
  resolvedQuery: ResolvedQuery;
  criteria: SearchCriteria;
  /** Equal for searches with equal `criteria`. */
  criteriaKey: string;
  isSearchable: boolean;
}

export const useResolvedSearch = (state: SearchState): ResolvedSearch => {
  const userOrigin = useOrigin();
  return useMemo(() => {
    const resolvedQuery = resolveQuery(state.query);
    const criteria = buildCriteria(resolvedQuery, userOrigin);
    return {
      ...state,
      resolvedQuery,
      criteria,
      criteriaKey: JSON.stringify(criteria),
      isSearchable: hasParts(resolvedQuery) && !isQueryTooLong(state.query.raw),
    };
  }, [state, userOrigin]);
};
