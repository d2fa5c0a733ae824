import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { GUTTER, RADIUS } from '../../theme/metrics';
import { createStylesHook } from '../../theme/useTheme';
import { Typography } from './Typography';

interface Props {
  title?: string;
  /** Shown at the end of the title row. */
  trailing?: ReactNode;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export const SectionCard = ({
  title,
  trailing,
  children,
  style,
}: Props): ReactNode => {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {title !== undefined && (
        <View style={styles.titleRow}>
          <Typography variant="title" role="heading" style={styles.title}>
            {title}
          </Typography>
          {trailing}
        </View>
      )}
      {children}
    </View>
  );
};

const useStyles = createStylesHook(colors => ({
  card: {
    gap: 8,
    padding: GUTTER,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
    boxShadow: `0 2px 10px ${colors.shadow}`,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
}));
