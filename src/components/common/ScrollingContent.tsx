import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Keyboard, type LayoutRectangle, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/config/theme';

import { BackgroundFade } from './Background';
import type { MaskStop } from './MaskedSvgLayer';

const FADE_HEIGHT = spacing.screen;

const TOP_FADE_STOPS: readonly MaskStop[] = [
  { offset: 0, opacity: 1 },
  { offset: 1, opacity: 0 },
];
const BOTTOM_FADE_STOPS: readonly MaskStop[] = [
  { offset: 0, opacity: 0 },
  { offset: 1, opacity: 1 },
];

interface ScrollingContentProps {
  children: ReactNode;
  scrollsToEndOnKeyboard: boolean;
  hasBottomFade: boolean;
  onScroll: (scrollOffset: number) => void;
}

/** The scroll view of a Screen. Its content fades into the background at the edges. */
export function ScrollingContent({
  children,
  scrollsToEndOnKeyboard,
  hasBottomFade,
  onScroll,
}: ScrollingContentProps): ReactNode {
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const [hasTopFade, setHasTopFade] = useState(false);

  useEffect(() => {
    if (!scrollsToEndOnKeyboard) return undefined;
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollViewRef.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, [scrollsToEndOnKeyboard]);

  return (
    <View onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)} style={styles.container}>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        indicatorStyle="white"
        onLayout={() => {
          // On Android this view shrinks only after keyboardDidShow.
          if (scrollsToEndOnKeyboard && Keyboard.isVisible()) scrollViewRef.current?.scrollToEnd();
        }}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent: { contentOffset } }) => {
          setHasTopFade(contentOffset.y > 0);
          onScroll(contentOffset.y);
        }}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {layout && hasTopFade && (
        <BackgroundFade
          screenY={insets.top + layout.y}
          stops={TOP_FADE_STOPS}
          style={styles.fade}
        />
      )}
      {layout && hasBottomFade && (
        <BackgroundFade
          screenY={insets.top + layout.y + layout.height - FADE_HEIGHT}
          stops={BOTTOM_FADE_STOPS}
          style={[styles.fade, { top: layout.height - FADE_HEIGHT }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingBottom: FADE_HEIGHT,
  },
  fade: { height: FADE_HEIGHT },
});
