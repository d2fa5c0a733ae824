import { useMutation } from '@tanstack/react-query';
import { memo, type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Listing } from '../../../../domain/models/listing';
import { DEFAULT_PAGE_SIZE } from '../../../../domain/search/plan/searchListings';
import type { BadgeContent } from '../../../components/common/Badge';
import { CardGrid } from '../../../components/listings/CardGrid';
import { ListingCard } from '../../../components/listings/ListingCard';
import { loadNextPage } from '../../../components/listings/NextPageFooter';
import { refreshSearchPages } from '../../../hooks/useSearchPages';
import { showErrorToast } from '../../../store/toastStore';
import { useAiRewording } from '../hooks/useAiRewording';
import { useHistoryTracking } from '../hooks/useHistoryTracking';
import type { ResolvedSearch } from '../hooks/useResolvedSearch';
import { useResultSections } from '../hooks/useResultSections';
import { useSearchResults } from '../hooks/useSearchResults';
import type { SearchDispatch } from '../hooks/useSearchState';
import { ExcludedGiveawaysRow } from './ExcludedGiveawaysRow';
import { ResultsFooter } from './ResultsFooter';
import { ResultsHeader } from './ResultsHeader';
import { SearchStatus } from './SearchStatus';

interface Props {
  search: ResolvedSearch;
  isTyping: boolean;
  dispatch: SearchDispatch;
}

/** Mount with `key={search.criteriaKey}`, so that each search is fetched anew and starts at the top. */
export const ResultList = memo(
  ({ search, isTyping, dispatch }: Props): ReactNode => {
    const { t } = useTranslation('search');
    const results = useSearchResults(search, isTyping);
    const { outcome, matchCount, excludedGiveawayCount } = results;
    const sections = useResultSections(search, results);
    const { isRewording } = useAiRewording(search, outcome, dispatch);
    const { previousViewAt } = useHistoryTracking(search.query, results);
    const { mutate: refreshResults, isPending: isRefreshing } = useMutation({
      mutationFn: () => refreshSearchPages(search.criteria),
      onError: showErrorToast,
    });
    const newBadge = useMemo<BadgeContent>(
      () => ({ label: t('results.newBadge'), tone: 'free' }),
      [t],
    );

    const renderCard = (listing: Listing): ReactElement => {
      const isNew =
        previousViewAt !== null && listing.createdAt > previousViewAt;
      return (
        <ListingCard
          listing={listing}
          origin={search.resolvedQuery.town}
          badge={isNew && listing.status === 'active' ? newBadge : undefined}
        />
      );
    };

    const loadMoreResults = (): void => {
      if (results.pagingStatus === 'hasMore') {
        loadNextPage(results.pagesQuery);
      }
    };

    // Few users reach the end of a list of several pages, so there the row goes first.
    const isLongList = matchCount >= DEFAULT_PAGE_SIZE;
    const giveawaysRow = outcome === 'found' && excludedGiveawayCount > 0 && (
      <ExcludedGiveawaysRow count={excludedGiveawayCount} dispatch={dispatch} />
    );

    return (
      <CardGrid
        sections={sections}
        renderCard={renderCard}
        refreshing={isRefreshing}
        onRefresh={refreshResults}
        onEndReached={loadMoreResults}
        ListHeaderComponent={
          <>
            <ResultsHeader
              search={search}
              results={results}
              isRewording={isRewording}
              dispatch={dispatch}
            />
            <SearchStatus
              search={search}
              results={results}
              dispatch={dispatch}
            />
            {isLongList && giveawaysRow}
          </>
        }
        ListFooterComponent={
          <>
            {!isLongList && giveawaysRow}
            <ResultsFooter results={results} />
          </>
        }
      />
    );
  },
);
