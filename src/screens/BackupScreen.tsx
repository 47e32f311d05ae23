import type { ReactNode } from 'react';

import { ExportCard } from '@/components/backup/ExportCard';
import { ImportCard } from '@/components/backup/ImportCard';
import { ImportReview } from '@/components/backup/ImportReview';
import { NavigationBar } from '@/components/common/NavigationBar';
import { Screen } from '@/components/common/Screen';
import { ScreenIntroduction } from '@/components/common/ScreenIntroduction';
import { Text } from '@/components/common/Text';
import { useTranslation } from '@/context/LocaleProvider';
import { usePreviewImport } from '@/hooks/useBackup';

export function BackupScreen(): ReactNode {
  const { t } = useTranslation();
  const previewMutation = usePreviewImport();

  // Not a Sheet: iOS cannot present one while the file picker is closing.
  if (previewMutation.data) {
    return <ImportReview preview={previewMutation.data} onCancel={previewMutation.reset} />;
  }

  return (
    <Screen header={<NavigationBar title={t('backup.title')} />}>
      <ScreenIntroduction
        icon="archive-outline"
        title={t('backup.heading')}
        message={t('backup.introduction')}
      />
      <ExportCard />
      <ImportCard
        isReading={previewMutation.isPending}
        error={previewMutation.error}
        onChooseFile={() => previewMutation.mutate()}
      />
      <Text variant="caption" align="center">
        {t('backup.purchasesNote')}
      </Text>
    </Screen>
  );
}
