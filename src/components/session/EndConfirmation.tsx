import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { SheetPanel } from '@/components/common/SheetPanel';
import { useTranslation } from '@/context/LocaleProvider';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface EndConfirmationProps {
  completedStepCount: number;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Not a Modal: `onConfirm` removes the screen, and iOS would still be dismissing the Modal. */
export function EndConfirmation({
  completedStepCount,
  onConfirm,
  onCancel,
}: EndConfirmationProps): ReactNode {
  const { t } = useTranslation();
  const title = t('session.endConfirmation.title');
  const message =
    completedStepCount > 0
      ? t('session.endConfirmation.completedSteps', { count: completedStepCount })
      : t('session.endConfirmation.noCompletedStep');
  useAnnouncement(title);

  return (
    <View style={StyleSheet.absoluteFill}>
      <SheetPanel title={title} message={message} messageVariant="bodyLarge" onClose={onCancel}>
        <Button label={t('session.endConfirmation.cancel')} onPress={onCancel} />
        <Button
          label={t('session.endConfirmation.confirm')}
          preset="secondary"
          onPress={onConfirm}
        />
      </SheetPanel>
    </View>
  );
}
