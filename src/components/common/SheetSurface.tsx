import { type ReactNode, useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '@/config/theme';

import { Gradient, type GradientStop } from './Gradient';

const ENTER_DURATION_MS = 220;
const ENTER_OFFSET = 120;

const SURFACE_STOPS: readonly GradientStop[] = [
  { offset: 0, color: 'surfaceHighlight' },
  { offset: 0.65, color: 'surface' },
];

/** The rounded surface that slides up from the bottom edge, and scrolls when it does not fit. */
export function SheetSurface({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTER_OFFSET);
  const enterStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(0, { duration: ENTER_DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [offset]);

  return (
    <Animated.View style={[styles.surface, enterStyle]}>
      <Gradient direction="diagonal" stops={SURFACE_STOPS} />
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        {children}
      </ScrollView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  surface: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  content: { gap: spacing.lg, paddingHorizontal: spacing.screen, paddingTop: spacing.xl },
});
