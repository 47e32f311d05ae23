import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FaceGuide } from '@/components/camera/FaceGuide';
import { colors } from '@/config/theme';
import { useTranslation } from '@/context/LocaleProvider';
import type { SessionPrompt } from '@/domain/sessionState';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface PromptOverlayProps {
  prompt: SessionPrompt | null;
  /** Undefined until the footer's first layout. */
  footerHeight: number | undefined;
}

/** Covers the camera image, below the header and footer, while a prompt pauses the timer. */
export function PromptOverlay({ prompt, footerHeight }: PromptOverlayProps): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(prompt === 'faceLost' ? t('camera.faceLost.title') : undefined);

  switch (prompt) {
    case 'positioning':
      return (
        <FaceGuide
          title={t('session.positioning.title')}
          hint={t('session.positioning.hint')}
          bottomInset={footerHeight}
        />
      );
    case 'faceLost':
      return <FaceGuide bottomInset={footerHeight} />;
    case 'paused':
    case 'toolSwitch':
      return <View style={[StyleSheet.absoluteFill, styles.backdrop]} />;
    default:
      return null;
  }
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop },
});
