import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { NavigationBar } from '@/components/common/NavigationBar';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { ScreenIntroduction } from '@/components/common/ScreenIntroduction';
import { StatisticRow } from '@/components/common/StatisticRow';
import { useTranslation } from '@/context/LocaleProvider';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { type ImportPreview, useImportBackup } from '@/hooks/useBackup';

import { formatEntryCounts } from './backupMessages';
import { ExcludedFavoritesNotice } from './ExcludedFavoritesNotice';
import { ImportResult } from './ImportResult';

interface ImportReviewProps {
  preview: ImportPreview;
  onCancel: () => void;
}

/** Shows what a backup adds, and imports it on confirmation. */
export function ImportReview({ preview, onCancel }: ImportReviewProps): ReactNode {
  const { t, formatDate } = useTranslation();
  const importMutation = useImportBackup();
  const { backup, plan, areEntitlementsFresh } = preview;
  const hasNewEntries = plan.newLogs.length + plan.newFavorites.length > 0;
  const existingEntries = formatEntryCounts(plan.existingLogCount, plan.existingFavoriteCount, t);
  const title = t(hasNewEntries ? 'backup.preview.title' : 'backup.preview.nothingNewTitle');
  useAnnouncement(title);

  if (importMutation.isSuccess) {
    return <ImportResult plan={importMutation.data} areEntitlementsFresh={areEntitlementsFresh} />;
  }

  return (
    <Screen
      header={<NavigationBar title={t('backup.title')} />}
      footer={
        hasNewEntries ? (
          <>
            <Button
              label={t('backup.import.confirm')}
              isLoading={importMutation.isPending}
              onPress={() => importMutation.mutate(backup)}
            />
            <Button
              preset="plain"
              label={t('common.cancel')}
              disabled={importMutation.isPending}
              onPress={onCancel}
            />
          </>
        ) : (
          <Button label={t('common.done')} onPress={onCancel} />
        )
      }
    >
      {importMutation.isError && <Notice tone="rose" message={t('backup.import.failed')} />}
      <ScreenIntroduction
        icon="download-outline"
        title={title}
        message={t('backup.preview.exportedOn', { date: formatDate(backup.exportedAt, 'date') })}
      />
      <Card>
        <StatisticRow
          statistics={[
            { label: t('backup.preview.newSessions'), value: plan.newLogs.length },
            { label: t('backup.preview.newFavorites'), value: plan.newFavorites.length },
          ]}
        />
      </Card>
      <ExcludedFavoritesNotice plan={plan} areEntitlementsFresh={areEntitlementsFresh} />
      {existingEntries !== null && (
        <Notice
          tone="accent"
          message={t('backup.preview.existing', { entries: existingEntries })}
        />
      )}
    </Screen>
  );
}
