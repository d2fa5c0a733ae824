import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  CARD_ASPECT_RATIO,
  CARD_GAP,
  GUTTER,
  RADIUS,
} from '../../theme/metrics';
import { SkeletonBlock } from './SkeletonBlock';

export const CardSkeleton = (): ReactNode => (
  <SkeletonBlock radius={RADIUS.card} style={styles.card} />
);

export const GridSkeleton = (): ReactNode => (
  <View style={styles.grid}>
    {[0, 1, 2, 3].map(index => (
      <View key={index} style={styles.cell}>
        <CardSkeleton />
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: GUTTER - CARD_GAP / 2,
  },
  cell: {
    width: '50%',
    paddingHorizontal: CARD_GAP / 2,
    paddingBottom: CARD_GAP,
  },
  card: { aspectRatio: CARD_ASPECT_RATIO },
});
