import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { NavigationBar } from '@/components/common/NavigationBar';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { ScreenIntroduction } from '@/components/common/ScreenIntroduction';
import { spacing } from '@/config/theme';
import { useTranslation } from '@/context/LocaleProvider';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { type ImportPreview, useImportBackup } from '@/hooks/useBackup';

import { formatEntryCounts } from './backupMessages';
import { ExcludedFavoritesNotice } from './ExcludedFavoritesNotice';
import { ImportResult } from './ImportResult';
import { NewEntriesCard } from './NewEntriesCard';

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
          <View style={styles.actions}>
            {importMutation.isError && <Notice tone="rose" message={t('backup.import.failed')} />}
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
          </View>
        ) : (
          <Button label={t('common.done')} onPress={onCancel} />
        )
      }
    >
      <ScreenIntroduction
        icon="download-outline"
        title={title}
        message={t('backup.preview.exportedOn', { date: formatDate(backup.exportedAt, 'date') })}
      />
      {hasNewEntries && <NewEntriesCard plan={plan} />}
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

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
});
