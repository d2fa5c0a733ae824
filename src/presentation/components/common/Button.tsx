import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { MIN_TARGET_SIZE, RADIUS } from '../../theme/metrics';
import { createStylesHook, useColors } from '../../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { SpringPressable, type SpringPressableProps } from './SpringPressable';
import { Typography } from './Typography';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  tinted: 'label',
  outlined: 'primary',
  plain: 'primary',
  danger: 'danger',
} satisfies Record<string, ColorName>;

export interface ButtonAction {
  label: string;
  onPress(): void;
}

interface Props extends Omit<SpringPressableProps, 'onPress'>, ButtonAction {
  variant?: keyof typeof CONTENT_COLORS;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
}

export const Button = ({
  label,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  disabled,
  style,
  ...pressableProps
}: Props): ReactNode => {
  const styles = useStyles();
  const colors = useColors();
  const contentColor = CONTENT_COLORS[variant];
  return (
    <SpringPressable
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        disabled && styles.disabled,
        style,
      ]}
      {...pressableProps}
    >
      {isLoading && (
        <ActivityIndicator color={colors[contentColor]} aria-hidden />
      )}
      {icon && !isLoading && (
        <Icon name={icon} size={isCompact ? 18 : 20} color={contentColor} />
      )}
      <Typography
        variant={isCompact ? 'label' : 'button'}
        color={contentColor}
        isCentered
        style={styles.label}
      >
        {label}
      </Typography>
    </SpringPressable>
  );
};

const useStyles = createStylesHook(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: 52,
    paddingHorizontal: 20,
    paddingVertical: 6,
    borderRadius: RADIUS.pill,
  },
  compact: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: 14, gap: 6 },
  primary: { backgroundColor: colors.primary },
  tinted: { backgroundColor: colors.tint },
  outlined: { borderWidth: 1, borderColor: colors.primary },
  plain: {},
  danger: { backgroundColor: colors.dangerSurface },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
}));
