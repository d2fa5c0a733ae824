import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { findSavedSearch } from '../../../../domain/search/state/searchHistory';
import type { SearchQuery } from '../../../../domain/search/state/searchQuery';
import {
  addRecentSearch,
  markSearchViewed,
  useSearchHistoryStore,
} from '../searchHistoryStore';
import type { SearchResults } from './useSearchResults';

/**
 * Records that the results of `query` were viewed. `previousViewAt` is the time
 * of the view before this one, or null when the search was not saved.
 */
export const useHistoryTracking = (
  query: SearchQuery,
  { outcome, pagesQuery: { dataUpdatedAt } }: SearchResults,
): { previousViewAt: number | null } => {
  const navigation = useNavigation();
  const [previousViewAt] = useState(() => {
    const { savedSearches } = useSearchHistoryStore.getState();
    return findSavedSearch(savedSearches, query)?.lastViewedAt ?? null;
  });

  useEffect(
    () => markSearchViewed(query, dataUpdatedAt),
    [query, dataUpdatedAt],
  );

  // Results appear during typing, so a listing is often opened without a submit.
  useEffect(
    () =>
      navigation.addListener('blur', () => {
        if (outcome === 'found') {
          addRecentSearch(query.raw);
        }
      }),
    [navigation, outcome, query.raw],
  );

  return { previousViewAt };
};
