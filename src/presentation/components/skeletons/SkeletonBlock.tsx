import type { ReactNode } from 'react';
import {
  type DimensionValue,
  type StyleProp,
  View,
  type ViewStyle,
} from 'react-native';

import { useColors } from '../../theme/useTheme';

interface Props {
  width?: DimensionValue;
  height?: number;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

export const SkeletonBlock = ({
  width,
  height,
  radius = 8,
  style,
}: Props): ReactNode => {
  const colors = useColors();
  return (
    <View
      style={[
        {
          width,
          height,
          borderRadius: radius,
          backgroundColor: colors.skeleton,
        },
        style,
      ]}
    />
  );
};
