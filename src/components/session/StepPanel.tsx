import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { colors, radii, spacing, type Tone } from '@/config/theme';
import { MAX_CAMERA_FONT_SCALE, typography } from '@/config/typography';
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
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import type { SessionProgress } from '@/hooks/useSessionProgress';
import type { Translate } from '@/i18n/translator';

import { PacingRing } from './PacingRing';

const RING_SIZE = 68;
const COMPACT_RING_SIZE = 52;
/** Fits the longest instruction at 320 pt, so that the panel's height is the same in every step. */
const INSTRUCTION_LINE_COUNT = 2;
const NO_BREAK_SPACE = '\u00A0';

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

/** Starts each sentence on its own line and keeps the last two words together. */
function formatInstruction(instruction: string): string {
  return instruction.replace('. ', '.\n').replace(/ (?=\S+$)/, NO_BREAK_SPACE);
}

function StepCounter({ state, tone }: { state: SessionState; tone: Tone }): ReactNode {
  const { t } = useTranslation();
  const pressAction = getPressAction(state);
  const textProps = { variant: 'button', maxFontSizeMultiplier: MAX_CAMERA_FONT_SCALE } as const;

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
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_CAMERA_FONT_SCALE);
  const step = getCurrentStep(state);
  const tone = step.acupointId === null ? 'accent' : 'jade';
  const titleVariant = isCompact ? 'button' : 'heading';
  const textHeight =
    typography.button.lineHeight +
    typography[titleVariant].lineHeight +
    typography.bodyLarge.lineHeight * INSTRUCTION_LINE_COUNT;
  useAnnouncement(state.stage === 'guiding' ? formatAnnouncement(state, t) : undefined);

  return (
    <View
      testID="step-panel"
      style={[
        styles.panel,
        isCompact && styles.compactPanel,
        { minHeight: textHeight * fontScale },
      ]}
    >
      <PacingRing
        size={isCompact ? COMPACT_RING_SIZE : RING_SIZE}
        tone={tone}
        count={getCountdownNumber(state) ?? getRepNumber(state)}
        progress={progress}
      />
      <View style={styles.text}>
        <StepCounter state={state} tone={tone} />
        <Text role="heading" variant={titleVariant} maxFontSizeMultiplier={MAX_CAMERA_FONT_SCALE}>
          {t(step.titleKey)}
        </Text>
        <Text variant="bodyLarge" color="textPrimary" maxFontSizeMultiplier={MAX_CAMERA_FONT_SCALE}>
          {formatInstruction(t(step.instructionKey))}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingLeft: spacing.xl,
    paddingRight: spacing.screen,
    marginBottom: spacing.xs,
  },
  compactPanel: { gap: spacing.md, paddingLeft: spacing.md, paddingRight: spacing.xs },
  text: { flex: 1 },
  counter: { flexDirection: 'row', gap: spacing.sm },
  badge: { paddingHorizontal: spacing.md, borderRadius: radii.pill, backgroundColor: colors.track },
  pressBadge: { backgroundColor: colors.jade },
});
