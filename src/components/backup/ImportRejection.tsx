import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { NavigationBar } from '@/components/common/NavigationBar';
import { Screen } from '@/components/common/Screen';
import { StatusMessage } from '@/components/common/StatusMessage';
import { useTranslation } from '@/context/LocaleProvider';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { getRejectionMessage } from './backupMessages';

interface ImportRejectionProps {
  error: Error;
  onChooseFile: () => void;
  onCancel: () => void;
}

export function ImportRejection({
  error,
  onChooseFile,
  onCancel,
}: ImportRejectionProps): ReactNode {
  const { t } = useTranslation();
  const message = getRejectionMessage(error, t);
  useAnnouncement(message);

  return (
    <Screen
      header={<NavigationBar title={t('backup.title')} />}
      footer={
        <>
          <Button label={t('backup.import.action')} onPress={onChooseFile} />
          <Button preset="plain" label={t('common.cancel')} onPress={onCancel} />
        </>
      }
    >
      <StatusMessage
        icon="alert-circle-outline"
        tone="rose"
        title={t('backup.rejectionTitle')}
        message={message}
      />
    </Screen>
  );
}
