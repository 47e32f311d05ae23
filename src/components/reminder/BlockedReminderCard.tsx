import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { InfoRow } from '@/components/common/InfoRow';
import { useTranslation } from '@/context/LocaleProvider';
import { useServices } from '@/context/ServicesContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export function BlockedReminderCard(): ReactNode {
  const { t } = useTranslation();
  const { reminders } = useServices();
  useAnnouncement(t('reminder.blocked.title'));

  return (
    <Card tone="amber">
      <InfoRow
        icon="notifications-off-outline"
        tone="amber"
        title={t('reminder.blocked.title')}
        body={t('reminder.blocked.message')}
      />
      <Button label={t('common.openSettings')} onPress={() => void reminders.openSettings()} />
    </Card>
  );
}
