import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { GRADIENTS } from '../../theme/colors';

interface Props {
  name: keyof typeof GRADIENTS;
}

export const GradientDefinition = ({
  id,
  name,
}: Props & { id: string }): ReactNode => (
  <Defs>
    <LinearGradient id={id}>
      {GRADIENTS[name].map((color, index, colors) => (
        <Stop
          key={color}
          offset={index / (colors.length - 1)}
          stopColor={color}
        />
      ))}
    </LinearGradient>
  </Defs>
);

/** Fills its parent with a left-to-right gradient. */
export const Gradient = ({ name }: Props): ReactNode => {
  const gradientId = useId();
  return (
    <View style={StyleSheet.absoluteFill} aria-hidden>
      <Svg width="100%" height="100%">
        <GradientDefinition id={gradientId} name={name} />
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
};
