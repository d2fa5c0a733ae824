import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MIN_TARGET_SIZE, RADIUS } from '../../theme/metrics';
import { createStylesHook } from '../../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { SpringPressable, type SpringPressableProps } from './SpringPressable';
import { Typography } from './Typography';

interface Props extends Pick<
  SpringPressableProps,
  'onPress' | 'disabled' | 'aria-label'
> {
  label: string;
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  role?: 'button' | 'radio' | 'checkbox';
}

/** A 36-point pill in a 44-point target, so rows of chips need no vertical gap. */
export const Chip = ({
  label,
  isSelected = false,
  icon,
  trailingIcon,
  role = 'button',
  ...pressableProps
}: Props): ReactNode => {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'text';
  const pill = (
    <View
      style={[
        styles.pill,
        isSelected && styles.selected,
        pressableProps.disabled && styles.disabled,
      ]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Typography
        variant="chip"
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Typography>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </View>
  );
  if (!pressableProps.onPress) {
    return <View style={styles.target}>{pill}</View>;
  }
  return (
    <SpringPressable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={styles.target}
      {...pressableProps}
    >
      {pill}
    </SpringPressable>
  );
};

const useStyles = createStylesHook(colors => ({
  target: {
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 13,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.tint },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
}));
