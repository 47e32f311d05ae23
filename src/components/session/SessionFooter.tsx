import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Gradient, type GradientStop } from '@/components/common/Gradient';
import { IconButton } from '@/components/common/IconButton';
import { spacing } from '@/config/theme';
import { useTranslation } from '@/context/LocaleProvider';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import type { SessionProgress } from '@/hooks/useSessionProgress';
import type { SessionController } from '@/hooks/useSessionTimer';

import { StepPanel } from './StepPanel';

const CONTROL_SIZE = 56;
const PRIMARY_CONTROL_SIZE = 68;

// Keeps the text legible over a bright camera image.
const SCRIM_STOPS: readonly GradientStop[] = [
  { offset: 0, color: 'backgroundEnd', opacity: 0 },
  { offset: 0.16, color: 'backgroundEnd', opacity: 0.72 },
  { offset: 0.55, color: 'backgroundEnd', opacity: 0.96 },
];

interface SessionFooterProps extends SessionController, Pick<ViewProps, 'onLayout'> {
  progress: SessionProgress;
}

export function SessionFooter({
  state,
  sendEvent,
  progress,
  onLayout,
}: SessionFooterProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompactLayout();
  const toggleEventType = state.isPausedByUser ? 'resume' : 'pause';

  return (
    <View
      onLayout={onLayout}
      style={[styles.footer, { paddingBottom: insets.bottom + spacing.sm }]}
    >
      <Gradient direction="vertical" stops={SCRIM_STOPS} style={styles.scrim} />
      <StepPanel state={state} progress={progress} />
      <View style={styles.controls}>
        <IconButton
          icon="play-skip-back"
          label={t('session.controls.previous')}
          size={CONTROL_SIZE}
          onPress={() => sendEvent('previous')}
        />
        <IconButton
          icon={state.isPausedByUser ? 'play' : 'pause'}
          label={t(`session.controls.${toggleEventType}`)}
          preset="primary"
          size={isCompact ? CONTROL_SIZE : PRIMARY_CONTROL_SIZE}
          onPress={() => sendEvent(toggleEventType)}
        />
        <IconButton
          icon="play-skip-forward"
          label={t('session.controls.skip')}
          size={CONTROL_SIZE}
          onPress={() => sendEvent('skip')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingTop: spacing.xl },
  scrim: { top: -spacing.sm },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl + spacing.sm,
  },
});
