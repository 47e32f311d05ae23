import { type RefObject, useRef, useState } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

interface Carousel {
  selectedIndex: number;
  /** Selects an item at once and scrolls to it. */
  selectIndex: (index: number) => void;
  scrollViewProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
}

/** Keeps a selection and a snapping ScrollView in sync. Item `i` is at offset `i * itemInterval`. */
export function useCarousel(itemCount: number, itemInterval: number): Carousel {
  const scrollViewRef = useRef<ScrollView>(null);
  // Set during a programmatic scroll, so that the items on the way are not selected.
  const targetIndexRef = useRef<number | null>(null);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const isMotionReduced = useReducedMotion();

  function selectIndex(index: number): void {
    if (index === selectedIndex) return;
    targetIndexRef.current = index;
    setSelectedIndex(index);
    scrollViewRef.current?.scrollTo({ x: index * itemInterval, animated: !isMotionReduced });
  }

  function clearTargetIndex(): void {
    targetIndexRef.current = null;
  }

  function selectItemAtOffset(offset: number): void {
    const index = Math.max(0, Math.min(itemCount - 1, Math.round(offset / itemInterval)));
    if (index === targetIndexRef.current) clearTargetIndex();
    if (targetIndexRef.current === null) setSelectedIndex(index);
  }

  return {
    selectedIndex,
    selectIndex,
    scrollViewProps: {
      ref: scrollViewRef,
      horizontal: true,
      snapToInterval: itemInterval,
      decelerationRate: 'fast',
      scrollEventThrottle: 16,
      showsHorizontalScrollIndicator: false,
      onScroll: ({ nativeEvent }) => selectItemAtOffset(nativeEvent.contentOffset.x),
      onScrollBeginDrag: clearTargetIndex,
    },
  };
}
