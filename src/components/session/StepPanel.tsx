import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { colors, radii, spacing, type Tone } from '@/config/theme';
import { isOtherSide } from '@/content/routineStep';
import { useTranslation } from '@/context/LocaleProvider';
import {
  getCountdownNumber,
  getCurrentStep,
  getPressAction,
  getRepNumber,
  type SessionState,
} from '@/domain/sessionState';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { SessionProgress } from '@/hooks/useSessionProgress';
import type { Translate } from '@/i18n/translator';

import { PacingRing } from './PacingRing';
import { useIsCompactLayout } from './sessionLayout';
import { StepText } from './StepText';

const RING_SIZE = 68;
const COMPACT_RING_SIZE = 56;

function formatCounter(state: SessionState, t: Translate): string {
  const step = getCurrentStep(state);
  if (getCountdownNumber(state) === null) {
    return t('session.rep', { repNumber: getRepNumber(state), repCount: step.reps });
  }
  return t(isOtherSide(step, state.departedStep) ? 'session.switchSides' : 'session.getReady');
}

function formatAnnouncement(state: SessionState, t: Translate): string {
  const step = getCurrentStep(state);
  return t('session.stepAnnouncement', {
    stepNumber: state.stepIndex + 1,
    stepCount: state.steps.length,
    title: t(step.titleKey),
    instruction: t(step.instructionKey),
  });
}

function StepCounter({ state, tone }: { state: SessionState; tone: Tone }): ReactNode {
  const { t } = useTranslation();
  const pressAction = getPressAction(state);
  // A fixed size keeps the counter and the badge on one line at 320 pt.
  const textProps = { variant: 'heading', allowFontScaling: false } as const;

  return (
    <View style={styles.counter}>
      <Text {...textProps} color={tone}>
        {formatCounter(state, t)}
      </Text>
      {pressAction && (
        <View style={[styles.badge, pressAction === 'press' && styles.pressBadge]}>
          <Text {...textProps} color={pressAction === 'press' ? 'textOnAccent' : 'textPrimary'}>
            {t(`session.pressActions.${pressAction}`)}
          </Text>
        </View>
      )}
    </View>
  );
}

interface StepPanelProps {
  state: SessionState;
  progress: SessionProgress;
}

/** The pacing ring, counter, title and instruction. Announces each step to screen readers. */
export function StepPanel({ state, progress }: StepPanelProps): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const { steps, stepIndex } = state;
  const tone = getCurrentStep(state).acupointId === null ? 'accent' : 'jade';
  useAnnouncement(state.stage === 'guiding' ? formatAnnouncement(state, t) : undefined);

  return (
    <View testID="step-panel" style={isCompact ? styles.compactPanel : styles.panel}>
      <View style={styles.row}>
        <PacingRing
          size={isCompact ? COMPACT_RING_SIZE : RING_SIZE}
          tone={tone}
          count={getCountdownNumber(state) ?? getRepNumber(state)}
          progress={progress}
        />
        <View style={styles.text}>
          <StepCounter state={state} tone={tone} />
          <StepText
            steps={steps}
            stepIndex={stepIndex}
            field="titleKey"
            variant={isCompact ? 'button' : 'heading'}
          />
        </View>
      </View>
      <StepText steps={steps} stepIndex={stepIndex} field="instructionKey" variant="bodyLarge" />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingBottom: spacing.xs },
  compactPanel: { gap: spacing.xs, paddingHorizontal: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1, gap: 2 },
  counter: { flexDirection: 'row', gap: spacing.sm },
  badge: { paddingHorizontal: spacing.md, borderRadius: radii.pill, backgroundColor: colors.track },
  pressBadge: { backgroundColor: colors.jade },
});
