import type { ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point, TileFrame } from './photoGridLayout';

interface Props {
  frame: TileFrame;
  /** Receives the finger's position in the grid. */
  onDrop(point: Point): void;
  children: ReactNode;
}

/** A shorter touch scrolls the page. */
export const HOLD_DURATION_MS = 350;

export const DraggableTile = ({
  frame,
  onDrop,
  children,
}: Props): ReactNode => {
  const startPoint = useSharedValue<Point>({ x: 0, y: 0 });
  const translation = useSharedValue<Point | null>(null);

  const dragGesture = Gesture.Pan()
    .activateAfterLongPress(HOLD_DURATION_MS)
    .onStart(({ x, y }) => {
      startPoint.set({ x: frame.x + x, y: frame.y + y });
      translation.set({ x: 0, y: 0 });
    })
    .onUpdate(({ translationX, translationY }) => {
      translation.set({ x: translationX, y: translationY });
    })
    .onEnd(({ translationX, translationY }, isCompleted) => {
      const { x, y } = startPoint.get();
      if (isCompleted) {
        scheduleOnRN(onDrop, { x: x + translationX, y: y + translationY });
      }
      translation.set(null);
    });

  const dragStyle = useAnimatedStyle(() => {
    const offset = translation.get();
    return {
      zIndex: offset ? 1 : 0,
      opacity: offset ? 0.85 : 1,
      transform: [
        { translateX: offset?.x ?? 0 },
        { translateY: offset?.y ?? 0 },
        { scale: offset ? 1.05 : 1 },
      ],
    };
  });

  return (
    <GestureDetector gesture={dragGesture}>
      <Animated.View
        style={[{ width: frame.width, height: frame.height }, dragStyle]}
      >
        {children}
      </Animated.View>
    </GestureDetector>
  );
};
