import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { memo, type ComponentProps, type ReactNode } from 'react';

import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/useTheme';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A color value from SECTION_STYLES; overrides `color`. */
  colorValue?: string;
}

export const Icon = memo(
  ({ name, size = 22, color = 'text', colorValue }: Props): ReactNode => {
    const colors = useColors();
    return (
      <MaterialDesignIcons
        name={name}
        size={size}
        color={colorValue ?? colors[color]}
        aria-hidden
      />
    );
  },
);
