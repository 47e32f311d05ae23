import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useReducedMotion,
} from 'react-native-reanimated';
import { Circle } from 'react-native-svg';

import { SvgLayer } from '@/components/common/SvgLayer';
import { Text } from '@/components/common/Text';
import { colors, radii, type Tone, tones } from '@/config/theme';
import type { SessionProgress } from '@/hooks/useSessionProgress';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const STROKE_WIDTH = 5;
const PULSE_SCALE_AMPLITUDE = 0.26;

interface PacingRingProps {
  size: number;
  tone: Tone;
  /** The countdown number or the rep number. */
  count: number;
  progress: SessionProgress;
}

/** Empties over the countdown, then fills and pulses once per rep. */
export function PacingRing({ size, tone, count, progress }: PacingRingProps): ReactNode {
  const { countdownRemainder, repProgress } = progress;
  const pulseAmplitude = useReducedMotion() ? 0 : PULSE_SCALE_AMPLITUDE;
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth: STROKE_WIDTH, fill: 'none' };

  const arcProps = useAnimatedProps(() => {
    const arcFraction = Math.max(countdownRemainder.get(), repProgress.get());
    return { strokeDashoffset: circumference * (1 - arcFraction) };
  });
  const pulseStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 + pulseAmplitude * Math.sin(Math.PI * repProgress.get()) }],
  }));

  return (
    <View aria-hidden style={[styles.ring, { width: size, height: size }]}>
      <Animated.View
        testID="pacing-pulse"
        style={[StyleSheet.absoluteFill, styles.pulse, tones[tone], pulseStyle]}
      />
      <SvgLayer style={styles.arcLayer}>
        <Circle {...circle} stroke={colors.track} />
        <AnimatedCircle
          {...circle}
          stroke={colors[tone]}
          strokeLinecap="round"
          strokeDasharray={[circumference, circumference]}
          animatedProps={arcProps}
        />
      </SvgLayer>
      <Text variant="screenTitle" allowFontScaling={false}>
        {count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  pulse: { borderRadius: radii.pill },
  arcLayer: { transform: [{ rotate: '-90deg' }] },
});
