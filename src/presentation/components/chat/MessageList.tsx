import type { ReactElement, ReactNode, Ref } from 'react';
import { FlatList, type ListRenderItem, StyleSheet } from 'react-native';

import { GUTTER } from '../../theme/metrics';

interface Props<Item> {
  /** `scrollToOffset({ offset: 0 })` shows the newest item. */
  ref?: Ref<FlatList<Item>>;
  /** Newest first. */
  items: Item[];
  renderItem: ListRenderItem<Item>;
  /** Shown above the oldest item. */
  header?: ReactElement | null;
  /** Shown below the newest item. */
  footer?: ReactElement | null;
  onOldestReached?(): void;
}

const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

/** Inverted, so that the newest item stays above the keyboard and older pages shift nothing. */
export const MessageList = <Item extends { id: string }>({
  ref,
  items,
  renderItem,
  header,
  footer,
  onOldestReached,
}: Props<Item>): ReactNode => (
  <FlatList
    ref={ref}
    testID="message-list"
    inverted
    tabIndex={0}
    data={items}
    renderItem={renderItem}
    ListHeaderComponent={footer}
    ListFooterComponent={header}
    onEndReached={onOldestReached}
    onEndReachedThreshold={0.5}
    initialNumToRender={14}
    windowSize={7}
    maintainVisibleContentPosition={SCROLL_ANCHOR}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={styles.content}
  />
);

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingVertical: 8 },
});
