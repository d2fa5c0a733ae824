import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_SCALE = 4;

/** Zooms its content on a pinch or a double tap. While it is not zoomed, a drag is left to the pager. */
export const ZoomView = ({ children }: { children: ReactNode }): ReactNode => {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [isZoomed, setIsZoomed] = useState(false);
  const scale = useSharedValue(1);
  // The fixed point of the scaling. Inside the view, it keeps the content's edges off screen.
  const pivot = useSharedValue({ x: 0, y: 0 });

  const pinch = Gesture.Pinch()
    .onStart(({ focalX, focalY }) => {
      if (scale.get() === 1) {
        pivot.set({ x: focalX, y: focalY });
      }
    })
    .onChange(({ scaleChange }) => {
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    })
    .onEnd(() => {
      scheduleOnRN(setIsZoomed, scale.get() > 1);
    });

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(({ changeX, changeY }) => {
      const excessScale = scale.get() - 1;
      if (excessScale > 0) {
        pivot.set({
          x: clamp(pivot.get().x - changeX / excessScale, 0, width),
          y: clamp(pivot.get().y - changeY / excessScale, 0, height),
        });
      }
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onStart(({ x, y }) => {
      if (!isZoomed) {
        pivot.set({ x, y });
      }
      scale.set(withTiming(isZoomed ? 1 : DOUBLE_TAP_SCALE));
      scheduleOnRN(setIsZoomed, !isZoomed);
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: (width / 2 - pivot.get().x) * (scale.get() - 1) },
      { translateY: (height / 2 - pivot.get().y) * (scale.get() - 1) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector
      gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}
      touchAction={isZoomed ? 'none' : 'pan-x'}
    >
      <View
        style={styles.frame}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      >
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
