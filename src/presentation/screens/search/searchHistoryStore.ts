import { z } from 'zod';

import {
  findSavedSearch,
  MAX_SAVED_SEARCH_COUNT,
  prependRecentSearch,
  type SavedSearch,
  savedSearchSchema,
} from '../../../domain/search/state/searchHistory';
import { hasParts } from '../../../domain/search/state/searchParts';
import {
  createQuery,
  resolveQuery,
  type SearchQuery,
} from '../../../domain/search/state/searchQuery';
import { i18n } from '../../i18n/i18n';
import { buildLenientArraySchema } from '../../../domain/storage/deviceRecord';
import { createPersistedStore } from '../../store/persistedStore';
import { showToast } from '../../store/toastStore';

export const useSearchHistoryStore = createPersistedStore<{
  recentSearches: string[];
  savedSearches: SavedSearch[];
}>({
  key: 'tumas.searchHistory',
  version: 1,
  schema: z.object({
    recentSearches: buildLenientArraySchema(z.string()),
    savedSearches: buildLenientArraySchema(savedSearchSchema),
  }),
  initialState: { recentSearches: [], savedSearches: [] },
  isPrivate: true,
});

export const addRecentSearch = (raw: string): void => {
  if (hasParts(resolveQuery(createQuery(raw)))) {
    useSearchHistoryStore.setState(({ recentSearches }) => ({
      recentSearches: prependRecentSearch(recentSearches, raw),
    }));
  }
};

export const removeRecentSearch = (raw: string): void =>
  useSearchHistoryStore.setState(({ recentSearches }) => ({
    recentSearches: recentSearches.filter(entry => entry !== raw),
  }));

export const addSavedSearch = (savedSearch: SavedSearch): void => {
  const { savedSearches } = useSearchHistoryStore.getState();
  if (savedSearches.length >= MAX_SAVED_SEARCH_COUNT) {
    showToast(
      i18n.t('search:saved.limitReached', { limit: MAX_SAVED_SEARCH_COUNT }),
    );
    return;
  }
  useSearchHistoryStore.setState({
    savedSearches: [savedSearch, ...savedSearches],
  });
  showToast(i18n.t('search:saved.confirmation'));
};

export const removeSavedSearch = (savedSearch: SavedSearch): void => {
  useSearchHistoryStore.setState(({ savedSearches }) => ({
    savedSearches: savedSearches.filter(entry => entry !== savedSearch),
  }));
  showToast(i18n.t('search:saved.removed'), {
    label: i18n.t('search:saved.undo'),
    onPress: () => addSavedSearch(savedSearch),
  });
};

/** Does nothing when `query` is not saved. */
export const markSearchViewed = (
  query: SearchQuery,
  viewedAt: number,
): void => {
  const { savedSearches } = useSearchHistoryStore.getState();
  const viewedSearch = findSavedSearch(savedSearches, query);
  if (viewedSearch && viewedSearch.lastViewedAt < viewedAt) {
    useSearchHistoryStore.setState({
      savedSearches: savedSearches.map(entry =>
        entry === viewedSearch ? { ...entry, lastViewedAt: viewedAt } : entry,
      ),
    });
  }
};
