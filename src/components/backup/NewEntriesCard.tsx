import type { ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { InfoRow } from '@/components/common/InfoRow';
import { getAcupoint } from '@/content/acupoints';
import { useTranslation } from '@/context/LocaleProvider';
import type { MergePlan } from '@/domain/backupMerge';
import { getLogDate, type SessionLog } from '@/domain/sessionLog';
import type { Translator } from '@/i18n/translator';

/** `logs` must not be empty. */
function formatDateRange(logs: readonly SessionLog[], { t, formatDate }: Translator): string {
  const dates = logs.map(getLogDate).sort();
  const firstDate = formatDate(dates[0], 'date');
  const lastDate = formatDate(dates.at(-1), 'date');
  return firstDate === lastDate
    ? firstDate
    : t('backup.preview.dateRange', { firstDate, lastDate });
}

export function NewEntriesCard({ plan }: { plan: MergePlan }): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const { newLogs, newFavorites } = plan;
  const acupointNames = newFavorites.map(({ acupointId }) => t(getAcupoint(acupointId).nameKey));

  return (
    <Card>
      {newLogs.length > 0 && (
        <InfoRow
          icon="calendar-outline"
          title={t('backup.preview.newSessions', { count: newLogs.length })}
          body={formatDateRange(newLogs, translator)}
          bodyVariant="caption"
        />
      )}
      {newFavorites.length > 0 && (
        <InfoRow
          icon="heart"
          tone="rose"
          title={t('backup.preview.newFavorites', { count: newFavorites.length })}
          body={acupointNames.join(' · ')}
          bodyVariant="caption"
        />
      )}
    </Card>
  );
}
