import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { InfoRow } from '@/components/common/InfoRow';
import { Notice } from '@/components/common/Notice';
import { useTranslation } from '@/context/LocaleProvider';

import { getRejectionMessage } from './backupMessages';

interface ImportCardProps {
  isReading: boolean;
  /** The rejection of the last file. */
  error: Error | null;
  onChooseFile: () => void;
}

export function ImportCard({ isReading, error, onChooseFile }: ImportCardProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Card>
      <InfoRow
        icon="download-outline"
        title={t('backup.import.title')}
        body={t('backup.import.body')}
        bodyVariant="caption"
      />
      {error && <Notice tone="rose" message={getRejectionMessage(error, t)} />}
      <Button
        preset="secondary"
        label={t('backup.import.action')}
        isLoading={isReading}
        onPress={onChooseFile}
      />
    </Card>
  );
}
