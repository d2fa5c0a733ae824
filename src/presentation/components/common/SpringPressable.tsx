import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

export interface SpringPressableProps extends Omit<
  PressableProps,
  'style' | 'onPressIn' | 'onPressOut' | 'onPress'
> {
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.97;
const SPRING_CONFIG = { duration: 160 };

/** The base of every control: a button that shrinks while it is pressed. */
export const SpringPressable = ({
  style,
  onPress,
  ...pressableProps
}: SpringPressableProps): ReactNode => {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));
  return (
    <AnimatedPressable
      role="button"
      onPress={() => onPress?.()}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, SPRING_CONFIG))}
      onPressOut={() => scale.set(withSpring(1, SPRING_CONFIG))}
      style={[style, scaleStyle]}
      {...pressableProps}
    />
  );
};
