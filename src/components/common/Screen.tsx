import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, use, useEffect, useRef, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/config/theme';

import { Gradient, type GradientStop } from './Gradient';
import { IsScrolledContext } from './IsScrolledContext';

/** The scroll offset at which the text below a picture approaches a floating header. */
const SCROLLED_OFFSET = 100;

const BACKGROUND_STOPS: readonly GradientStop[] = [
  { offset: 0, color: 'backgroundStart' },
  { offset: 0.5, color: 'backgroundMiddle' },
  { offset: 1, color: 'backgroundEnd' },
];

interface ScrollingContentProps {
  children: ReactNode;
  /** Keeps a text input at the end of the content visible above the keyboard. */
  scrollsToEndOnKeyboard?: boolean;
}

function ScrollingContent({
  children,
  scrollsToEndOnKeyboard = false,
  onScrolledChange,
}: ScrollingContentProps & { onScrolledChange: (isScrolled: boolean) => void }): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);

  useEffect(() => {
    if (!scrollsToEndOnKeyboard) return undefined;
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollViewRef.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, [scrollsToEndOnKeyboard]);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) =>
        onScrolledChange(nativeEvent.contentOffset.y > SCROLLED_OFFSET)
      }
      contentContainerStyle={styles.scrollingContent}
    >
      {children}
    </ScrollView>
  );
}

interface ScreenProps extends ScrollingContentProps {
  /** Stays above the content. */
  header?: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** False for a screen with its own list, which then supplies the margins too. */
  isScrollable?: boolean;
}

/** Owns the background, safe areas, scrolling and keyboard avoidance. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  ...contentProps
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(TabBarLayoutContext) !== undefined;
  const [isScrolled, setIsScrolled] = useState(false);
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.screen, safeAreaPadding]}>
      <Gradient direction="diagonal" stops={BACKGROUND_STOPS} />
      {/* An edge-to-edge Android window does not resize for the keyboard, so both platforms pad. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <IsScrolledContext value={isScrolled}>{header}</IsScrolledContext>
        <View style={styles.fill}>
          {isScrollable ? (
            <ScrollingContent {...contentProps} onScrolledChange={setIsScrolled} />
          ) : (
            contentProps.children
          )}
        </View>
        {footer !== undefined && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.backgroundStart },
  fill: { flex: 1 },
  scrollingContent: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.screen,
  },
  footer: { gap: spacing.xs, paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
});
