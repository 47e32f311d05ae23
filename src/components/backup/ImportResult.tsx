import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { NavigationBar } from '@/components/common/NavigationBar';
import { Screen } from '@/components/common/Screen';
import { StatusMessage } from '@/components/common/StatusMessage';
import { useTranslation } from '@/context/LocaleProvider';
import type { MergePlan } from '@/domain/backupMerge';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useRootNavigation } from '@/hooks/useRootNavigation';

import { formatEntryCounts } from './backupMessages';
import { ExcludedFavoritesNotice } from './ExcludedFavoritesNotice';

interface ImportResultProps {
  plan: MergePlan;
  areEntitlementsFresh: boolean;
}

export function ImportResult({ plan, areEntitlementsFresh }: ImportResultProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const entries = formatEntryCounts(plan.newLogs.length, plan.newFavorites.length, t);
  const message =
    entries === null ? t('backup.preview.nothingNewTitle') : t('backup.import.added', { entries });
  useAnnouncement(message);

  return (
    <Screen
      header={<NavigationBar title={t('backup.title')} />}
      isFooterAlwaysPinned
      footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      <StatusMessage
        icon="checkmark"
        tone="jade"
        title={t('backup.import.succeeded')}
        message={message}
      />
      <ExcludedFavoritesNotice plan={plan} areEntitlementsFresh={areEntitlementsFresh} />
    </Screen>
  );
}
