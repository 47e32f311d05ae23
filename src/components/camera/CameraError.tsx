import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { StatusMessage } from '@/components/common/StatusMessage';
import { useTranslation } from '@/context/LocaleProvider';
import { useAnnouncement } from '@/hooks/useAnnouncement';

/** Below the safe area; the parent screen draws its close button there. */
const TOP_BAR_HEIGHT = 100;

export function CameraError({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const title = t('camera.error.title');
  useAnnouncement(title);

  return (
    <Screen
      header={<View style={styles.topBarSpace} />}
      isFooterAlwaysPinned
      footer={<Button icon="refresh" label={t('common.retry')} onPress={onRetry} />}
    >
      <StatusMessage
        icon="videocam-off-outline"
        tone="amber"
        title={title}
        message={t('camera.error.message')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  topBarSpace: { height: TOP_BAR_HEIGHT },
});
