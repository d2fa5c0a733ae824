import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { isInputIncomplete } from '../../../../domain/search/state/incompleteInput';
import { countExcludedGiveaways } from '../../../../domain/search/state/sampleMatches';
import {
  type PageSummary,
  summarizePages,
} from '../../../../domain/search/state/summarizePages';
import { useServices } from '../../../context/ServicesContext';
import {
  LISTING_LISTS_KEY,
  useSearchPages,
} from '../../../hooks/useSearchPages';
import type { ResolvedSearch } from './useResolvedSearch';

export type SearchOutcome =
  | 'pending'
  | 'found'
  | 'stoppedEarly'
  | 'onlyGiveaways'
  | 'incompleteInput'
  | 'nothingFound';

export interface SearchResults extends PageSummary {
  pagesQuery: ReturnType<typeof useSearchPages>;
  excludedGiveawayCount: number;
  outcome: SearchOutcome;
  /** The first page, or the one after a short page, is loading or about to. */
  isSearching: boolean;
}

/** While `isTyping`, only the first page is read, and an empty one stays `pending`. */
export const useSearchResults = (
  { criteria, query, trigger }: ResolvedSearch,
  isTyping: boolean,
): SearchResults => {
  const { listingIndex } = useServices().repositories;
  const pagesQuery = useSearchPages(criteria, {});
  const { data, isSuccess, fetchStatus, fetchNextPage } = pagesQuery;
  const summary = useMemo(() => summarizePages(data?.pages ?? []), [data]);
  const giveawayCountQuery = useQuery({
    queryKey: [LISTING_LISTS_KEY, 'excludedGiveawayCount', criteria],
    queryFn: () => countExcludedGiveaways(listingIndex, criteria),
    enabled: !isTyping,
    refetchOnMount: 'always',
  });
  const excludedGiveawayCount = giveawayCountQuery.data ?? 0;

  const isIdle = isSuccess && fetchStatus === 'idle' && !isTyping;
  useEffect(() => {
    if (isIdle && summary.pagingStatus === 'incomplete') {
      fetchNextPage({ cancelRefetch: false });
    }
  }, [isIdle, summary, fetchNextPage]);

  const getOutcome = (): SearchOutcome => {
    if (summary.matchCount > 0) {
      return 'found';
    }
    // A cached empty result may be out of date.
    if (!isSuccess || !pagesQuery.isFetchedAfterMount) {
      return 'pending';
    }
    if (summary.pagingStatus === 'stoppedEarly') {
      return 'stoppedEarly';
    }
    if (summary.pagingStatus !== 'complete' || giveawayCountQuery.isPending) {
      return 'pending';
    }
    if (excludedGiveawayCount > 0) {
      return 'onlyGiveaways';
    }
    return trigger === 'keystroke' && isInputIncomplete(query.raw)
      ? 'incompleteInput'
      : 'nothingFound';
  };

  return {
    ...summary,
    pagesQuery,
    excludedGiveawayCount,
    outcome: getOutcome(),
    isSearching:
      summary.pagingStatus === 'incomplete' &&
      (isTyping || pagesQuery.isFetching),
  };
};
