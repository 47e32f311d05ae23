import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { colors, radii, spacing } from '@/config/theme';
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
import { MAX_CAMERA_FONT_SCALE, useIsCompactLayout } from './sessionLayout';
import { StepText } from './StepText';

const RING_SIZE = 72;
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

interface StepPanelProps {
  state: SessionState;
  progress: SessionProgress;
}

/** The pacing ring, counter, title and instruction. Announces each step to screen readers. */
export function StepPanel({ state, progress }: StepPanelProps): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const tone = getCurrentStep(state).acupointId === null ? 'accent' : 'jade';
  const pressAction = getPressAction(state);
  useAnnouncement(state.stage === 'guiding' ? formatAnnouncement(state, t) : undefined);

  return (
    <View testID="step-panel" style={[styles.panel, isCompact && styles.compactPanel]}>
      <PacingRing
        size={isCompact ? COMPACT_RING_SIZE : RING_SIZE}
        tone={tone}
        count={getCountdownNumber(state) ?? getRepNumber(state)}
        progress={progress}
      />
      <View style={styles.text}>
        <View style={styles.counterRow}>
          <Text variant="button" color={tone} maxFontSizeMultiplier={MAX_CAMERA_FONT_SCALE}>
            {formatCounter(state, t)}
          </Text>
          {pressAction && (
            <View style={[styles.badge, pressAction === 'press' && styles.pressBadge]}>
              <Text
                variant="button"
                color={pressAction === 'press' ? 'textOnAccent' : 'textPrimary'}
                maxFontSizeMultiplier={MAX_CAMERA_FONT_SCALE}
              >
                {t(`session.pressActions.${pressAction}`)}
              </Text>
            </View>
          )}
        </View>
        <StepText steps={state.steps} stepIndex={state.stepIndex} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', gap: spacing.lg, paddingHorizontal: spacing.screen },
  compactPanel: { gap: spacing.md, paddingHorizontal: spacing.md },
  text: { flex: 1, gap: 2 },
  counterRow: { flexDirection: 'row', gap: spacing.sm },
  badge: { paddingHorizontal: spacing.md, borderRadius: radii.pill, backgroundColor: colors.track },
  pressBadge: { backgroundColor: colors.jade },
});
