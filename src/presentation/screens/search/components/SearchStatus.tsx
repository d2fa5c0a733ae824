import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isPriceRangeInverted } from '../../../../domain/search/state/searchQuery';
import { EmptyState } from '../../../components/common/EmptyState';
import { LoadingState } from '../../../components/common/LoadingState';
import { GridSkeleton } from '../../../components/skeletons/GridSkeleton';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { ResolvedSearch } from '../hooks/useResolvedSearch';
import type { SearchResults } from '../hooks/useSearchResults';
import type { SearchDispatch } from '../hooks/useSearchState';
import { SuggestedChanges } from './SuggestedChanges';

interface Props {
  search: ResolvedSearch;
  results: SearchResults;
  dispatch: SearchDispatch;
}

/** Says why a search displays no matches, and what to do next. */
export const SearchStatus = ({
  search,
  results: { outcome, pagesQuery },
  dispatch,
}: Props): ReactNode => {
  const { t } = useTranslation('search');
  const isOnline = useIsOnline();
  const { criteria } = search;

  const getEmptyExplanation = (): string => {
    if (isPriceRangeInverted(criteria)) {
      return t('validation.invertedRange');
    }
    return criteria.radiusKm === null
      ? t('empty.nationwide')
      : t('empty.withinRadius', { radiusKm: criteria.radiusKm });
  };

  const includeGiveaways = (): void =>
    dispatch({ type: 'changeFilters', changes: { includeFree: true } });

  switch (outcome) {
    case 'found':
    case 'stoppedEarly':
    case 'incompleteInput':
      return null;
    case 'pending':
      return isOnline ? (
        <LoadingState
          error={pagesQuery.error}
          onRetry={pagesQuery.refetch}
          skeleton={<GridSkeleton />}
        />
      ) : (
        <EmptyState
          icon="wifi-off"
          title={t('offline.title')}
          body={t('offline.body')}
        />
      );
    case 'onlyGiveaways':
      return (
        <>
          <EmptyState
            icon="gift-outline"
            title={t('giveaways.onlyFreeTitle')}
            body={t('giveaways.onlyFreeBody')}
            action={{
              label: t('giveaways.showOnlyFree'),
              onPress: includeGiveaways,
            }}
          />
          <SuggestedChanges search={search} dispatch={dispatch} />
        </>
      );
    case 'nothingFound':
      return (
        <>
          <EmptyState
            icon="magnify"
            title={t('empty.title')}
            body={getEmptyExplanation()}
          />
          <SuggestedChanges search={search} dispatch={dispatch} />
        </>
      );
  }
};
