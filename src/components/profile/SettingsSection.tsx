import type { ReactNode } from 'react';

import { ListCard } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { SwitchRow } from '@/components/common/SwitchRow';
import { RestorePurchasesRow } from '@/components/subscription/RestorePurchasesRow';
import { useTranslation } from '@/context/LocaleProvider';
import { convertTimeToDate } from '@/domain/timeOfDay';
import { useReminderStatus } from '@/hooks/useReminder';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useSettings, useUpdateSettings } from '@/hooks/useSettings';

import { LanguageRow } from './LanguageRow';

export function SettingsSection(): ReactNode {
  const { t, formatDate } = useTranslation();
  const navigation = useRootNavigation();
  const { reminderTime, voiceCuesEnabled } = useSettings();
  const updateSettings = useUpdateSettings();
  const reminderStatus = useReminderStatus();

  return (
    <Section title={t('profile.settings.title')}>
      <ListCard>
        <LanguageRow />
        <ListRow
          icon="notifications-outline"
          title={t('reminder.title')}
          value={
            reminderStatus === 'on'
              ? formatDate(convertTimeToDate(reminderTime), 'time')
              : t(`reminder.status.${reminderStatus}`)
          }
          onPress={() => navigation.navigate('Reminder')}
        />
        <SwitchRow
          icon="volume-medium-outline"
          title={t('profile.settings.voiceCues')}
          isOn={voiceCuesEnabled}
          onChange={(isOn) => updateSettings({ voiceCuesEnabled: isOn })}
        />
        <ListRow
          icon="archive-outline"
          title={t('backup.title')}
          onPress={() => navigation.navigate('Backup')}
        />
        <RestorePurchasesRow />
      </ListCard>
    </Section>
  );
}
