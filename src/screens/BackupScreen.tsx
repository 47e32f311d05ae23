import type { ReactNode } from 'react';

import { ExportCard } from '@/components/backup/ExportCard';
import { ImportCard } from '@/components/backup/ImportCard';
import { ImportRejection } from '@/components/backup/ImportRejection';
import { ImportReview } from '@/components/backup/ImportReview';
import { NavigationBar } from '@/components/common/NavigationBar';
import { Screen } from '@/components/common/Screen';
import { ScreenIntroduction } from '@/components/common/ScreenIntroduction';
import { Text } from '@/components/common/Text';
import { useTranslation } from '@/context/LocaleProvider';
import { usePreviewImport } from '@/hooks/useBackup';

export function BackupScreen(): ReactNode {
  const { t } = useTranslation();
  const { data: preview, error, isPending, mutate: chooseFile, reset } = usePreviewImport();

  // These are not Sheets, because iOS cannot present one while the file picker is closing.
  if (preview) return <ImportReview preview={preview} onCancel={reset} />;
  if (error) {
    return <ImportRejection error={error} onChooseFile={() => chooseFile()} onCancel={reset} />;
  }

  return (
    <Screen header={<NavigationBar title={t('backup.title')} />}>
      <ScreenIntroduction
        icon="archive-outline"
        title={t('backup.heading')}
        message={t('backup.introduction')}
      />
      <ExportCard />
      <ImportCard isReading={isPending} onChooseFile={() => chooseFile()} />
      <Text variant="caption" align="center">
        {t('backup.purchasesNote')}
      </Text>
    </Screen>
  );
}
