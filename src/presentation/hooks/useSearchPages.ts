import {
  type InfiniteData,
  onlineManager,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { DomainError } from '../../domain/models/errors';
import type { SearchCriteria } from '../../domain/models/search';
import { searchListings } from '../../domain/search/plan/searchListings';
import type {
  SearchCursor,
  SearchPage,
} from '../../domain/search/plan/searchPage';
import { useServices } from '../context/ServicesContext';
import { PERSISTED_QUERY_OPTIONS, queryClient } from '../store/queryCache';
import { keepFirstPage } from '../store/serializeQueryCache';

/** The key prefix of every list of listings. A delivered listing write refetches them all. */
export const LISTING_LISTS_KEY = 'listingLists';

const getQueryKey = (criteria: SearchCriteria): QueryKey => [
  LISTING_LISTS_KEY,
  'search',
  criteria,
];

/** Loads the first page again and drops the others, which a refetch would read one by one. */
export const refreshSearchPages = async (
  criteria: SearchCriteria,
): Promise<void> => {
  if (!onlineManager.isOnline()) {
    throw new DomainError(
      'offline',
      'Cannot refresh search pages while offline',
    );
  }
  const queryKey = getQueryKey(criteria);
  queryClient.setQueryData(queryKey, keepFirstPage);
  await queryClient.refetchQueries({ queryKey }, { throwOnError: true });
};

export const useSearchPages = (
  criteria: SearchCriteria,
  {
    isPersisted = false,
    isEnabled = true,
  }: { isPersisted?: boolean; isEnabled?: boolean },
): UseInfiniteQueryResult<InfiniteData<SearchPage>> => {
  const { listingIndex } = useServices().repositories;
  return useInfiniteQuery({
    queryKey: getQueryKey(criteria),
    queryFn: ({ pageParam }) =>
      searchListings(listingIndex, criteria, pageParam),
    initialPageParam: null as SearchCursor | null,
    getNextPageParam: page => page.nextCursor,
    enabled: isEnabled,
    // A sold listing must be gone from the next search, so cached pages only bridge the wait.
    refetchOnMount: 'always',
    ...(isPersisted && PERSISTED_QUERY_OPTIONS),
  });
};
