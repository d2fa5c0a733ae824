import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { GUTTER } from '../../theme/metrics';

interface Props {
  children: ReactNode;
}

/** The scrolling body of a screen that is made of cards or form fields. */
export const CardColumn = ({ children }: Props): ReactNode => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={styles.column}
  >
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  column: { gap: 14, padding: GUTTER, paddingTop: 8 },
});
