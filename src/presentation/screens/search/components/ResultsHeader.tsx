import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { needsOrigin } from '../../../../domain/search/state/buildCriteria';
import { Button } from '../../../components/common/Button';
import { Typography } from '../../../components/common/Typography';
import { GUTTER } from '../../../theme/metrics';
import type { ResolvedSearch } from '../hooks/useResolvedSearch';
import type { SearchResults } from '../hooks/useSearchResults';
import type { SearchDispatch } from '../hooks/useSearchState';
import { getQuerySection } from '../sectionFilters';
import { DistanceNotice } from './DistanceNotice';
import { RewordingNotice } from './RewordingNotice';
import { SaveSearchButton } from './SaveSearchButton';
import { SectionBanner } from './SectionBanner';

interface Props {
  search: ResolvedSearch;
  results: SearchResults;
  isRewording: boolean;
  dispatch: SearchDispatch;
}

export const ResultsHeader = ({
  search,
  results: { outcome, matchCount, pagingStatus, isSearching },
  isRewording,
  dispatch,
}: Props): ReactNode => {
  const { t } = useTranslation('search');
  const { query, resolvedQuery, criteria, trigger } = search;
  const section = getQuerySection(resolvedQuery);
  const isOriginMissing = needsOrigin(resolvedQuery) && !criteria.origin;

  const getStatusText = (): string => {
    if (isRewording) {
      return t('rewording.pending');
    }
    if (isSearching) {
      return t('results.searching');
    }
    if (matchCount === 0) {
      return outcome === 'incompleteInput' ? t('results.noMatchYet') : '';
    }
    return pagingStatus === 'complete'
      ? t('results.count', { count: matchCount })
      : t('results.minimumCount', { minimum: matchCount });
  };

  return (
    <View style={styles.header}>
      {section && <SectionBanner section={section} />}
      {trigger === 'rewording' && (
        <RewordingNotice search={search} dispatch={dispatch} />
      )}
      {isOriginMissing && <DistanceNotice />}
      <View style={styles.statusRow}>
        <Typography
          variant="note"
          color="textSecondary"
          aria-live="polite"
          style={styles.status}
        >
          {getStatusText()}
        </Typography>
        {outcome === 'incompleteInput' ? (
          <Button
            label={t('results.submit')}
            icon="magnify"
            variant="plain"
            isCompact
            onPress={() => dispatch({ type: 'submitText', raw: query.raw })}
          />
        ) : (
          <SaveSearchButton query={query} />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: { gap: 4, paddingHorizontal: GUTTER, paddingTop: 4 },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
  status: { flexGrow: 1 },
});
