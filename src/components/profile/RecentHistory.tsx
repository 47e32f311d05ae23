import type { ReactNode } from 'react';

import { Card, ListCard } from '@/components/common/Card';
import { InfoRow } from '@/components/common/InfoRow';
import { Section } from '@/components/common/Section';
import { SessionLogRow } from '@/components/history/SessionLogRow';
import { useTranslation } from '@/context/LocaleProvider';
import { getShortDateFormat } from '@/domain/calendar';
import { getLogDate } from '@/domain/sessionLog';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useSessionLogs } from '@/hooks/useSessionLogs';
import { useToday } from '@/hooks/useToday';

const RECENT_LOG_COUNT = 3;

export function RecentHistory(): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const today = useToday();
  const recentLogs = useSessionLogs().slice(0, RECENT_LOG_COUNT);

  return (
    <Section
      title={t('profile.history.title')}
      link={{ label: t('profile.history.seeAll'), onPress: () => navigation.navigate('History') }}
    >
      {recentLogs.length === 0 ? (
        <Card>
          <InfoRow
            icon="calendar-outline"
            title={t('profile.history.emptyTitle')}
            body={t('profile.history.emptyMessage')}
            bodyVariant="caption"
          />
        </Card>
      ) : (
        <ListCard>
          {recentLogs.map((log) => (
            <SessionLogRow
              key={log.id}
              log={log}
              dateFormat={getShortDateFormat(getLogDate(log), today)}
            />
          ))}
        </ListCard>
      )}
    </Section>
  );
}
