import { memo, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { parseQuery } from '../../../../domain/search/parseQuery';
import { getQuerySignature } from '../../../../domain/search/state/searchHistory';
import {
  createQuery,
  type SearchQuery,
} from '../../../../domain/search/state/searchQuery';
import { Notice } from '../../../components/common/Notice';
import { Typography } from '../../../components/common/Typography';
import { GUTTER } from '../../../theme/metrics';
import type { SearchDispatch } from '../hooks/useSearchState';
import {
  removeRecentSearch,
  useSearchHistoryStore,
} from '../searchHistoryStore';
import { getSectionFilters } from '../sectionFilters';
import { HistoryRow } from './HistoryRow';
import { SavedSearchRow } from './SavedSearchRow';
import { SectionTiles } from './SectionTiles';

interface Props {
  dispatch: SearchDispatch;
}

const WARM_UP_QUERY = 'nový bicykel do 300 eur pri Žiline';

/** The content of the Search screen while the query is empty. */
export const SearchStart = memo(({ dispatch }: Props): ReactNode => {
  const { t } = useTranslation('search');
  const { savedSearches, recentSearches } = useSearchHistoryStore();
  const openQuery = (query: SearchQuery): void =>
    dispatch({ type: 'openQuery', query });

  // The first parse builds the word tables, which would delay the first keystroke.
  useEffect(() => {
    const timer = setTimeout(() => parseQuery(WARM_UP_QUERY));
    return () => clearTimeout(timer);
  }, []);

  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {savedSearches.length === 0 && recentSearches.length === 0 && (
        <Notice
          tone="tip"
          icon="lightbulb-on-outline"
          title={t('start.tipTitle')}
          body={t('start.tipBody')}
        />
      )}
      {savedSearches.length > 0 && (
        <View>
          <Typography variant="title" role="heading">
            {t('saved.title')}
          </Typography>
          {savedSearches.map(savedSearch => (
            <SavedSearchRow
              key={getQuerySignature(savedSearch.query)}
              savedSearch={savedSearch}
              onPress={() => openQuery(savedSearch.query)}
            />
          ))}
        </View>
      )}
      {recentSearches.length > 0 && (
        <View>
          <Typography variant="title" role="heading">
            {t('start.recent')}
          </Typography>
          {recentSearches.map(raw => (
            <HistoryRow
              key={raw}
              icon="history"
              title={raw}
              onPress={() => dispatch({ type: 'submitText', raw })}
              removeLabel={t('start.removeRecent', { label: raw })}
              onRemove={() => removeRecentSearch(raw)}
            />
          ))}
        </View>
      )}
      <View>
        <Typography variant="title" role="heading">
          {t('start.categories')}
        </Typography>
        <SectionTiles
          onSelect={section =>
            openQuery(createQuery('', getSectionFilters(section)))
          }
        />
      </View>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  content: { gap: 20, padding: GUTTER, paddingTop: 10 },
});
