import { memo, type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useColors } from '../../theme/useTheme';

/** Darkens a card's foot enough for white text on a white photo (contrast 4.5). */
export const CardScrim = memo((): ReactNode => {
  const gradientId = useId();
  const { mediaBackground } = useColors();
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x2="0" y2="1">
            <Stop offset={0} stopColor={mediaBackground} stopOpacity={0} />
            <Stop
              offset={0.36}
              stopColor={mediaBackground}
              stopOpacity={0.56}
            />
            <Stop offset={1} stopColor={mediaBackground} stopOpacity={0.82} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});
