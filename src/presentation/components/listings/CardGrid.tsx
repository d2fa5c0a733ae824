import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useCallback,
  useMemo,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_GAP, GUTTER } from '../../theme/metrics';
import { Typography } from '../common/Typography';

interface Identified {
  id: string;
}

export interface GridSection<Item> {
  title?: string;
  items: Item[];
}

type GridRow<Item> =
  | { type: 'title'; key: string; title: string }
  | { type: 'cards'; key: string; items: Item[] };

export type CardGridRef<Item> = FlashListRef<GridRow<Item>>;

interface Props<Item> extends Pick<
  FlashListProps<GridRow<Item>>,
  | 'ListHeaderComponent'
  | 'ListEmptyComponent'
  | 'ListFooterComponent'
  | 'onEndReached'
  | 'onRefresh'
  | 'refreshing'
> {
  ref?: Ref<CardGridRef<Item>>;
  sections: GridSection<Item>[];
  renderCard(item: Item): ReactElement;
}

const COLUMN_INDEXES = [0, 1];

const buildRows = <Item extends Identified>(
  sections: GridSection<Item>[],
): GridRow<Item>[] =>
  sections.flatMap(({ title, items }, sectionIndex) => {
    const rows: GridRow<Item>[] = [];
    if (title !== undefined && items.length > 0) {
      rows.push({ type: 'title', key: `${sectionIndex}/title`, title });
    }
    for (let index = 0; index < items.length; index += COLUMN_INDEXES.length) {
      const rowItems = items.slice(index, index + COLUMN_INDEXES.length);
      rows.push({
        type: 'cards',
        key: `${sectionIndex}/${rowItems[0]?.id}`,
        items: rowItems,
      });
    }
    return rows;
  });

/** A recycling two-column grid. Sections without items are left out. */
export const CardGrid = <Item extends Identified>({
  sections,
  renderCard,
  ...listProps
}: Props<Item>): ReactNode => {
  const rows = useMemo(() => buildRows(sections), [sections]);

  const renderRow = useCallback(
    ({ item: row }: { item: GridRow<Item> }): ReactElement =>
      row.type === 'title' ? (
        <Typography variant="title" role="heading" style={styles.title}>
          {row.title}
        </Typography>
      ) : (
        <View style={styles.row}>
          {COLUMN_INDEXES.map(columnIndex => {
            const item = row.items[columnIndex];
            return (
              <View key={columnIndex} style={styles.cell}>
                {item && renderCard(item)}
              </View>
            );
          })}
        </View>
      ),
    [renderCard],
  );

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      // Keeping the position would put refreshed rows above the screen.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReachedThreshold={1.5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({
  title: { paddingHorizontal: GUTTER, paddingTop: 14, paddingBottom: 10 },
  row: {
    flexDirection: 'row',
    gap: CARD_GAP,
    paddingHorizontal: GUTTER,
    paddingBottom: CARD_GAP,
  },
  cell: { flex: 1 },
});
