import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SortOrder } from '../../../../domain/models/search';
import { listFilterParts } from '../../../../domain/search/state/searchParts';
import { Button } from '../../../components/common/Button';
import { useOrigin } from '../../../store/locationStore';
import { GUTTER } from '../../../theme/metrics';
import { useOriginRequest } from '../hooks/useOriginRequest';
import type { ResolvedSearch } from '../hooks/useResolvedSearch';
import type { SearchDispatch } from '../hooks/useSearchState';
import { FilterSheet } from './FilterSheet';
import { SortSheet } from './SortSheet';

interface Props {
  search: ResolvedSearch;
  dispatch: SearchDispatch;
}

export const SearchToolbar = ({
  search: { resolvedQuery, criteria },
  dispatch,
}: Props): ReactNode => {
  const { t } = useTranslation('search');
  const userOrigin = useOrigin();
  const originRequest = useOriginRequest();
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  const origin = resolvedQuery.town ?? userOrigin;
  const filterCount = listFilterParts(resolvedQuery).length;
  const sortLabel = t(`sort.${criteria.sort}`);

  const selectSort = async (sort: SortOrder): Promise<void> => {
    if (sort === 'nearest' && !origin) {
      // When the request fails, the result list explains why the order is unchanged.
      await originRequest.requestOrigin();
    }
    dispatch({ type: 'changeSort', sort });
  };

  return (
    <View style={styles.toolbar}>
      <Button
        label={
          filterCount > 0
            ? t('filters.titleWithCount', { filterCount })
            : t('filters.title')
        }
        icon="tune-variant"
        variant="tinted"
        isCompact
        onPress={() => setIsFilterSheetOpen(true)}
        style={styles.button}
      />
      <Button
        label={sortLabel}
        aria-label={t('sort.button', { order: sortLabel })}
        icon="sort"
        variant="tinted"
        isCompact
        isLoading={originRequest.isPending}
        onPress={() => setIsSortSheetOpen(true)}
        style={styles.button}
      />
      {isFilterSheetOpen && (
        <FilterSheet
          filters={resolvedQuery}
          originRequest={originRequest}
          onApply={changes => dispatch({ type: 'changeFilters', changes })}
          onClose={() => setIsFilterSheetOpen(false)}
        />
      )}
      {isSortSheetOpen && (
        <SortSheet
          sort={criteria.sort}
          origin={origin}
          canRequestOrigin={originRequest.isAvailable}
          onSelect={selectSort}
          onClose={() => setIsSortSheetOpen(false)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: GUTTER,
    paddingVertical: 6,
  },
  button: { flex: 1 },
});
