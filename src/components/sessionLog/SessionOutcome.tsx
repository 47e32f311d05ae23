import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { Text } from '@/components/common/Text';
import { colors, spacing } from '@/config/theme';
import { getScenario } from '@/content/scenarios';
import { useTranslation } from '@/context/LocaleProvider';
import type { SessionLog } from '@/domain/sessionLog';

const RING_RADIUS = 38;
const RING_CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const RING_WINDOW_HEIGHT_FRACTION = 0.14;

/** A check mark inside a ring that is filled clockwise to `fraction`. */
function CompletionRing({ fraction }: { fraction: number }): ReactNode {
  const size = useWindowDimensions().height * RING_WINDOW_HEIGHT_FRACTION;

  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        <Circle r={50} fill={colors.jadeFill} />
        <G fill="none" stroke={colors.jade} strokeWidth={4.5} strokeLinecap="round">
          <Circle r={RING_RADIUS} stroke={colors.jadeBorder} />
          <Circle
            r={RING_RADIUS}
            strokeDasharray={[fraction * RING_CIRCUMFERENCE, RING_CIRCUMFERENCE]}
            transform="rotate(-90)"
          />
          <Path d="M-13 1l9 9 18-20" strokeLinejoin="round" />
        </G>
      </Svg>
    </View>
  );
}

export function SessionOutcome({ log }: { log: SessionLog }): ReactNode {
  const { t } = useTranslation();

  return (
    <View style={styles.outcome}>
      <CompletionRing fraction={log.stepsCompleted / log.stepsTotal} />
      <Text role="heading" variant="screenTitle" align="center">
        {t(log.completed ? 'feedback.completedTitle' : 'feedback.endedEarlyTitle')}
      </Text>
      <Text align="center">{t(getScenario(log.scenarioId).titleKey)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  outcome: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.xl,
    paddingBottom: spacing.xs,
  },
  ring: { marginBottom: spacing.sm },
});
