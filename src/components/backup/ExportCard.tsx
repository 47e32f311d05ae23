import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { InfoRow } from '@/components/common/InfoRow';
import { Notice } from '@/components/common/Notice';
import { useTranslation } from '@/context/LocaleProvider';
import { useExportBackup } from '@/hooks/useBackup';
import { useFavorites } from '@/hooks/useFavorites';
import { useSessionLogs } from '@/hooks/useSessionLogs';

import { formatEntryCounts } from './backupMessages';

export function ExportCard(): ReactNode {
  const { t } = useTranslation();
  const exportMutation = useExportBackup();
  const entries = formatEntryCounts(useSessionLogs().length, useFavorites().length, t);

  return (
    <Card>
      <InfoRow
        icon="share-outline"
        title={t('backup.export.title')}
        body={
          entries === null ? t('backup.export.emptyBody') : t('backup.export.body', { entries })
        }
        bodyVariant="caption"
      />
      {exportMutation.isError && <Notice tone="rose" message={t('backup.export.failed')} />}
      <Button
        label={t('backup.export.action')}
        disabled={entries === null}
        isLoading={exportMutation.isPending}
        onPress={() => exportMutation.mutate()}
      />
    </Card>
  );
}
