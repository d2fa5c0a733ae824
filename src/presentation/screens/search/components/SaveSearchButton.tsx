import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { findSavedSearch } from '../../../../domain/search/state/searchHistory';
import type { SearchQuery } from '../../../../domain/search/state/searchQuery';
import { Button } from '../../../components/common/Button';
import {
  addSavedSearch,
  removeSavedSearch,
  useSearchHistoryStore,
} from '../searchHistoryStore';

interface Props {
  query: SearchQuery;
}

export const SaveSearchButton = ({ query }: Props): ReactNode => {
  const { t } = useTranslation('search');
  const savedSearches = useSearchHistoryStore(state => state.savedSearches);
  const savedSearch = useMemo(
    () => findSavedSearch(savedSearches, query),
    [savedSearches, query],
  );
  return (
    <Button
      label={t(savedSearch ? 'saved.isSaved' : 'saved.save')}
      icon={savedSearch ? 'bookmark-check' : 'bookmark-plus-outline'}
      variant="plain"
      isCompact
      onPress={() =>
        savedSearch
          ? removeSavedSearch(savedSearch)
          : addSavedSearch({ query, lastViewedAt: Date.now() })
      }
      style={styles.button}
    />
  );
};

const styles = StyleSheet.create({ button: { paddingHorizontal: 0 } });
