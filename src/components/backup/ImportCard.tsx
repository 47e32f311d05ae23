import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { InfoRow } from '@/components/common/InfoRow';
import { useTranslation } from '@/context/LocaleProvider';

interface ImportCardProps {
  isReading: boolean;
  onChooseFile: () => void;
}

export function ImportCard({ isReading, onChooseFile }: ImportCardProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Card>
      <InfoRow
        icon="download-outline"
        title={t('backup.import.title')}
        body={t('backup.import.body')}
        bodyVariant="caption"
      />
      <Button
        preset="secondary"
        label={t('backup.import.action')}
        isLoading={isReading}
        onPress={onChooseFile}
      />
    </Card>
  );
}
