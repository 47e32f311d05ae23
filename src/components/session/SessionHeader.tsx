import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Gradient, type GradientStop } from '@/components/common/Gradient';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { colors, radii, spacing } from '@/config/theme';
import { useTranslation } from '@/context/LocaleProvider';
import { getCurrentStep, type SessionState } from '@/domain/sessionState';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useSettings, useUpdateSettings } from '@/hooks/useSettings';

import { SegmentedProgress } from './SegmentedProgress';

/** Keeps the longest phase label on one line between the buttons. */
const MAX_PHASE_FONT_SCALE = 1.1;

const SCRIM_STOPS: readonly GradientStop[] = [
  { offset: 0, color: 'backgroundEnd', opacity: 0.92 },
  { offset: 0.45, color: 'backgroundEnd', opacity: 0.7 },
  { offset: 1, color: 'backgroundEnd', opacity: 0 },
];

function MuteButton(): ReactNode {
  const { t } = useTranslation();
  const { voiceCuesEnabled } = useSettings();
  const updateSettings = useUpdateSettings();

  return (
    <IconButton
      icon={voiceCuesEnabled ? 'volume-high-outline' : 'volume-mute'}
      color={voiceCuesEnabled ? 'textPrimary' : 'amber'}
      label={t(voiceCuesEnabled ? 'session.controls.mute' : 'session.controls.unmute')}
      hitSlop={spacing.sm}
      onPress={() => updateSettings({ voiceCuesEnabled: !voiceCuesEnabled })}
    />
  );
}

interface SessionHeaderProps {
  state: SessionState;
  routineProgress: DerivedValue<number>;
  onEnd: () => void;
}

export function SessionHeader({ state, routineProgress, onEnd }: SessionHeaderProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompactLayout();
  const { steps, stepIndex } = state;

  return (
    <View
      style={[
        styles.header,
        isCompact && styles.compactPadding,
        { paddingTop: insets.top + spacing.sm },
      ]}
    >
      <Gradient direction="vertical" stops={SCRIM_STOPS} style={styles.scrim} />
      <SegmentedProgress steps={steps} stepIndex={stepIndex} routineProgress={routineProgress} />
      <View style={styles.row}>
        <IconButton
          icon="close"
          label={t('session.controls.end')}
          hitSlop={spacing.sm}
          onPress={onEnd}
        />
        <View style={[styles.phasePill, isCompact && styles.compactPadding]}>
          <Text
            variant="bodyLarge"
            color="textPrimary"
            align="center"
            maxFontSizeMultiplier={isCompact ? 1 : MAX_PHASE_FONT_SCALE}
          >
            {t('session.position', {
              phase: t(`session.shortPhases.${getCurrentStep(state).phase}`),
              stepNumber: stepIndex + 1,
              stepCount: steps.length,
            })}
          </Text>
        </View>
        <MuteButton />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.screen },
  compactPadding: { paddingHorizontal: spacing.sm },
  scrim: { bottom: -spacing.xl },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingVertical: spacing.md,
  },
  phasePill: {
    flexShrink: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.backdrop,
  },
});
