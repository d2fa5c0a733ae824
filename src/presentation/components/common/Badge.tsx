import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { RADIUS } from '../../theme/metrics';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import { useColors } from '../../theme/useTheme';
import { Typography } from './Typography';

export interface BadgeContent {
  label: string;
  tone: 'free' | 'reserved' | 'neutral' | 'danger';
}

interface Props extends BadgeContent {
  style?: StyleProp<ViewStyle>;
}

export const Badge = ({ label, tone, style }: Props): ReactNode => {
  const colors = useColors();
  return (
    <View
      style={[styles.badge, { backgroundColor: colors[`${tone}Badge`] }, style]}
    >
      <Typography
        variant="captionStrong"
        color="onMedia"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        isCentered
      >
        {label}
      </Typography>
    </View>
  );
};

export const CountBadge = ({
  count,
  style,
}: {
  count: number;
  style?: StyleProp<ViewStyle>;
}): ReactNode =>
  count > 0 && (
    <Badge
      label={count > 99 ? '99+' : String(count)}
      tone="danger"
      style={[styles.count, style]}
    />
  );

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: RADIUS.input,
  },
  count: { minWidth: 19, paddingHorizontal: 5, paddingVertical: 1 },
});
