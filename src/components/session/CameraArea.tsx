import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/common/IconTile';
import { Text } from '@/components/common/Text';
import { colors, radii, spacing } from '@/config/theme';
import { MAX_CAMERA_FONT_SCALE } from '@/config/typography';
import { useTranslation } from '@/context/LocaleProvider';
import type { SessionPrompt } from '@/domain/sessionState';
import type { SessionController } from '@/hooks/useSessionTimer';

function PausedMessage(): ReactNode {
  const { t } = useTranslation();

  return (
    <View style={styles.pausedMessage}>
      <IconTile icon="play" size={76} />
      <Text variant="screenTitle" align="center">
        {t('session.paused.title')}
      </Text>
      <Text
        variant="bodyLarge"
        color="textPrimary"
        align="center"
        maxFontSizeMultiplier={MAX_CAMERA_FONT_SCALE}
      >
        {t('session.paused.hint')}
      </Text>
    </View>
  );
}

interface CameraAreaProps extends Pick<SessionController, 'sendEvent'> {
  prompt: SessionPrompt | null;
}

/** The space between header and footer. A press pauses or resumes, like the footer's button. */
export function CameraArea({ prompt, sendEvent }: CameraAreaProps): ReactNode {
  if (prompt !== null && prompt !== 'paused') {
    // Repositioning the phone must not pause, and the camera error below must stay scrollable.
    return <View style={[styles.area, styles.touchTransparent]} />;
  }

  return (
    <Pressable
      testID="camera-area"
      accessible={false}
      onPress={() => sendEvent(prompt === 'paused' ? 'resume' : 'pause')}
      style={styles.area}
    >
      {prompt === 'paused' && <PausedMessage />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  touchTransparent: { pointerEvents: 'none' },
  pausedMessage: {
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.sm,
    padding: spacing.screen,
    borderRadius: radii.sheet,
    backgroundColor: colors.backdrop,
  },
});
