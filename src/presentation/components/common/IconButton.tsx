import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { MIN_TARGET_SIZE, RADIUS } from '../../theme/metrics';
import { useColors } from '../../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { SpringPressable, type SpringPressableProps } from './SpringPressable';

interface Props extends SpringPressableProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
  background?: ColorName;
}

export const IconButton = ({
  icon,
  label,
  color = 'text',
  background = 'surface',
  style,
  ...pressableProps
}: Props): ReactNode => {
  const colors = useColors();
  return (
    <SpringPressable
      aria-label={label}
      style={[
        styles.button,
        { backgroundColor: colors[background] },
        pressableProps.disabled && styles.disabled,
        style,
      ]}
      {...pressableProps}
    >
      <Icon name={icon} size={24} color={color} />
    </SpringPressable>
  );
};

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.45 },
});
