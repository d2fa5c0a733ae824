import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER } from '../../theme/metrics';

export const CAROUSEL_OVERLAP = 44;

/** The column of cards after a PhotoCarousel. Its first card overlaps the photo. */
export const DetailSections = ({
  children,
}: {
  children: ReactNode;
}): ReactNode => <View style={styles.sections}>{children}</View>;

const styles = StyleSheet.create({
  sections: {
    gap: 12,
    marginTop: -CAROUSEL_OVERLAP,
    paddingHorizontal: GUTTER,
    paddingBottom: GUTTER,
  },
});
