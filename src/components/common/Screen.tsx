import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, use, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/config/theme';
import { IsScrolledContext } from '@/context/IsScrolledContext';

import { Background } from './Background';
import { ScrollingContent } from './ScrollingContent';

/** The scroll offset at which the text below a picture approaches a floating header. */
const SCROLLED_OFFSET = 100;
/** The window height, divided by the font scale, below which a footer would hide the content. */
const MIN_PINNED_LAYOUT_HEIGHT = 540;

interface ScreenProps {
  children: ReactNode;
  /** Stays above the content. */
  header?: ReactNode;
  /** Stays below the content and above the keyboard. At large font scales it scrolls instead. */
  footer?: ReactNode;
  /** Keeps a one-button `footer` in view at any font scale. */
  isFooterAlwaysPinned?: boolean;
  /** False for a screen with its own list, which then supplies the margins too. */
  isScrollable?: boolean;
  /** Keeps a text input at the end of the content visible above the keyboard. */
  scrollsToEndOnKeyboard?: boolean;
}

/** Owns the background, safe areas, scrolling and keyboard avoidance. */
export function Screen({
  children,
  header,
  footer,
  isFooterAlwaysPinned = false,
  isScrollable = true,
  scrollsToEndOnKeyboard = false,
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(TabBarLayoutContext) !== undefined;
  const [isScrolled, setIsScrolled] = useState(false);
  const { height, fontScale } = useWindowDimensions();
  const isFooterPinned =
    isFooterAlwaysPinned || !isScrollable || height / fontScale >= MIN_PINNED_LAYOUT_HEIGHT;
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.screen, safeAreaPadding]}>
      <Background />
      {/* An edge-to-edge Android window does not resize for the keyboard, so both platforms pad. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <IsScrolledContext value={isScrolled}>{header}</IsScrolledContext>
        {isScrollable ? (
          <ScrollingContent
            scrollsToEndOnKeyboard={scrollsToEndOnKeyboard}
            hasBottomFade={!isAboveTabBar}
            onScroll={(scrollOffset) => setIsScrolled(scrollOffset > SCROLLED_OFFSET)}
          >
            {children}
            {!isFooterPinned && footer}
          </ScrollingContent>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {isFooterPinned && footer !== undefined && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.backgroundStart },
  fill: { flex: 1 },
  footer: { gap: spacing.xs, paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
});
