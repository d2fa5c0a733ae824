import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER, RADIUS } from '../../theme/metrics';
import { SkeletonBlock } from './SkeletonBlock';

export const RowsSkeleton = (): ReactNode => (
  <View style={styles.rows}>
    {[0, 1, 2, 3].map(index => (
      <View key={index} style={styles.row}>
        <SkeletonBlock width={56} height={56} radius={RADIUS.pill} />
        <View style={styles.lines}>
          <SkeletonBlock width="55%" height={14} />
          <SkeletonBlock width="85%" height={12} />
        </View>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  rows: { gap: 20, padding: GUTTER },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  lines: { flex: 1, gap: 10 },
});
