import type { ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { StatisticRow } from '@/components/common/StatisticRow';
import { useTranslation } from '@/context/LocaleProvider';
import type { SessionLog } from '@/domain/sessionLog';

/** Formats as m:ss. */
function formatDuration(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

export function SessionSummaryCard({ log }: { log: SessionLog }): ReactNode {
  const { t } = useTranslation();
  const statistics = [
    { label: t('feedback.summary.duration'), value: formatDuration(log.activeSeconds) },
    { label: t('feedback.summary.steps'), value: `${log.stepsCompleted} / ${log.stepsTotal}` },
    { label: t('routines.method'), value: t(`routines.methods.${log.method}`) },
  ];

  return (
    <Card>
      <StatisticRow statistics={statistics} />
    </Card>
  );
}
