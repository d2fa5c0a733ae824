import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import type { PagerProps } from '../../../src/presentation/context/nativeViews';

const MIN_SWIPE_DISTANCE = 40;

/** Touch swipes scroll natively; a mouse drag turns one page. */
export const BrowserPager = ({
  initialIndex,
  onIndexChange,
  style,
  children,
}: PagerProps): ReactNode => {
  const scrollRef = useRef<ScrollView>(null);
  const currentIndex = useRef(initialIndex);
  const dragStartX = useRef(0);
  const [size, setSize] = useState({ width: 0, height: 0 });

  useEffect(() => {
    // Scrolling forces a layout, which the first page does not need.
    if (currentIndex.current > 0) {
      scrollRef.current?.scrollTo({
        x: currentIndex.current * size.width,
        animated: false,
      });
    }
  }, [size.width]);

  return (
    <View
      style={style}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
    >
      <div
        onDragStart={event => event.preventDefault()}
        onPointerDown={event => {
          dragStartX.current = event.clientX;
        }}
        onClickCapture={event => {
          const distance = dragStartX.current - event.clientX;
          const isFromPointer = event.detail > 0;
          if (isFromPointer && Math.abs(distance) >= MIN_SWIPE_DISTANCE) {
            event.stopPropagation();
            scrollRef.current?.scrollTo({
              x: (currentIndex.current + Math.sign(distance)) * size.width,
            });
          }
        }}
      >
        <ScrollView
          ref={scrollRef}
          horizontal
          pagingEnabled
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={50}
          onScroll={({ nativeEvent }) => {
            const index = Math.round(nativeEvent.contentOffset.x / size.width);
            if (size.width > 0 && index !== currentIndex.current) {
              currentIndex.current = index;
              onIndexChange(index);
            }
          }}
        >
          {children.map(page => (
            <View key={page.key} style={size}>
              {page}
            </View>
          ))}
        </ScrollView>
      </div>
    </View>
  );
};
