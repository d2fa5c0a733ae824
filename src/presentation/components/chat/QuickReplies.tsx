import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { GUTTER } from '../../theme/metrics';
import { Chip } from '../common/Chip';

interface Props {
  replies: string[];
  onSelect(reply: string): void;
}

export const QuickReplies = ({ replies, onSelect }: Props): ReactNode => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={styles.scroller}
    contentContainerStyle={styles.row}
  >
    {replies.map(reply => (
      <Chip key={reply} label={reply} onPress={() => onSelect(reply)} />
    ))}
  </ScrollView>
);

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { gap: 8, paddingHorizontal: GUTTER },
});
