import { type ReactNode, use, useId } from 'react';
import { View } from 'react-native';
import Svg, { Text } from 'react-native-svg';

import { FONTS } from '../../theme/typography';
import { ColorSchemeContext, useColors } from '../../theme/useTheme';
import { GradientDefinition } from './Gradient';

interface Props {
  height: number;
  isOnGradient?: boolean;
}

const ASPECT_RATIO = 92 / 36;

export const Wordmark = ({
  height,
  isOnGradient = false,
}: Props): ReactNode => {
  const gradientId = useId();
  const colors = useColors();
  const isDark = use(ColorSchemeContext) === 'dark';
  return (
    <View accessible role="img" aria-label="Tumáš">
      <Svg width={height * ASPECT_RATIO} height={height} viewBox="0 0 92 36">
        <GradientDefinition
          id={gradientId}
          name={isDark ? 'brandOnDark' : 'brand'}
        />
        <Text
          y={28}
          fontFamily={FONTS.bold}
          fontSize={29}
          letterSpacing={-0.8}
          fill={isOnGradient ? colors.onMedia : `url(#${gradientId})`}
        >
          tumáš
        </Text>
      </Svg>
    </View>
  );
};
