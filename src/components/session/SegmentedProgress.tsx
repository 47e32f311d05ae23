import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';

import { colors, radii } from '@/config/theme';
import type { RoutineStep } from '@/content/routineStep';
import { useTranslation } from '@/context/LocaleProvider';
import { clampFraction } from '@/face/repTiming';

interface SegmentProps {
  index: number;
  startsPhase: boolean;
  routineProgress: DerivedValue<number>;
}

function Segment({ index, startsPhase, routineProgress }: SegmentProps): ReactNode {
  // Constant outside the current step, so only one segment's style updates per frame.
  const fraction = useDerivedValue(() => clampFraction(routineProgress.get() - index));
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: fraction.get() }] }));

  return (
    <View style={[styles.segment, startsPhase && styles.phaseStart]}>
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}

interface SegmentedProgressProps {
  steps: readonly RoutineStep[];
  stepIndex: number;
  routineProgress: DerivedValue<number>;
}

/** One segment per step, with a wider gap between phases. */
export function SegmentedProgress({
  steps,
  stepIndex,
  routineProgress,
}: SegmentedProgressProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('session.progress')}
      aria-valuemin={0}
      aria-valuemax={steps.length}
      aria-valuenow={stepIndex}
      style={styles.bar}
    >
      {steps.map((step, index) => (
        <Segment
          key={step.id}
          index={index}
          startsPhase={index > 0 && step.order === 1}
          routineProgress={routineProgress}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3 },
  segment: {
    flex: 1,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
    overflow: 'hidden',
  },
  phaseStart: { marginLeft: 7 },
  fill: { flex: 1, backgroundColor: colors.accent, transformOrigin: 'left' },
});
