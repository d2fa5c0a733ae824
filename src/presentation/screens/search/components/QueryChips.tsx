import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { listParts } from '../../../../domain/search/state/searchParts';
import type { ResolvedQuery } from '../../../../domain/search/state/searchQuery';
import { Chip } from '../../../components/common/Chip';
import { GUTTER, MIN_TARGET_SIZE } from '../../../theme/metrics';
import { formatSearchPart } from '../formatSearchPart';
import type { SearchDispatch } from '../hooks/useSearchState';

interface Props {
  query: ResolvedQuery;
  dispatch: SearchDispatch;
}

/** The half row shows that more chips can be scrolled to. */
const MAX_VISIBLE_ROW_COUNT = 2.5;

export const QueryChips = ({ query, dispatch }: Props): ReactNode => {
  const { t } = useTranslation('search');
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      style={styles.container}
      contentContainerStyle={styles.chips}
    >
      {listParts(query).map(part => {
        const label = formatSearchPart(query, part);
        return (
          <Chip
            key={part}
            label={label}
            aria-label={t('parts.remove', { label })}
            isSelected
            trailingIcon="close"
            onPress={() => dispatch({ type: 'removePart', part })}
          />
        );
      })}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  container: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: MAX_VISIBLE_ROW_COUNT * MIN_TARGET_SIZE,
  },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 8,
    paddingHorizontal: GUTTER,
  },
});
