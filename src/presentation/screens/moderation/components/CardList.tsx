import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER } from '../../../theme/metrics';

interface Props<Item> {
  items: Item[];
  renderCard(item: Item): ReactNode;
}

export const CardList = <Item extends { id: string }>({
  items,
  renderCard,
}: Props<Item>): ReactNode => (
  <FlashList
    data={items}
    keyExtractor={({ id }) => id}
    maintainVisibleContentPosition={{ disabled: true }}
    contentContainerStyle={styles.content}
    renderItem={({ item }) => (
      // The key stops a recycled cell from showing another listing's pending action.
      <View key={item.id} testID="moderation-card" style={styles.cell}>
        {renderCard(item)}
      </View>
    )}
  />
);

const styles = StyleSheet.create({
  content: { paddingTop: 2, paddingBottom: 10 },
  cell: { paddingHorizontal: GUTTER, paddingVertical: 6 },
});
