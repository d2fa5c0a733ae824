import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SectionCard } from './SectionCard';

interface Props {
  children: ReactNode;
}

/** A card of ListRows, which bring their own vertical spacing. */
export const MenuCard = ({ children }: Props): ReactNode => (
  <SectionCard style={styles.card}>{children}</SectionCard>
);

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: 6 } });
