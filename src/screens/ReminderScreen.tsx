import type { ReactNode } from 'react';

import { ListCard } from '@/components/common/Card';
import { NavigationBar } from '@/components/common/NavigationBar';
import { Screen } from '@/components/common/Screen';
import { ScreenIntroduction } from '@/components/common/ScreenIntroduction';
import { Section } from '@/components/common/Section';
import { SwitchRow } from '@/components/common/SwitchRow';
import { BlockedReminderCard } from '@/components/reminder/BlockedReminderCard';
import { ReminderTimeOptions } from '@/components/reminder/ReminderTimeOptions';
import { useTranslation } from '@/context/LocaleProvider';
import { useReminderStatus, useSetReminderEnabled } from '@/hooks/useReminder';
import { useSettings, useUpdateSettings } from '@/hooks/useSettings';

export function ReminderScreen(): ReactNode {
  const { t } = useTranslation();
  const { reminderTime } = useSettings();
  const updateSettings = useUpdateSettings();
  const status = useReminderStatus();
  const setReminderEnabled = useSetReminderEnabled();

  return (
    <Screen header={<NavigationBar title={t('reminder.title')} />}>
      {status === 'blocked' ? (
        <BlockedReminderCard />
      ) : (
        <ScreenIntroduction
          icon="notifications-outline"
          title={t('reminder.heading')}
          message={t('reminder.explanation')}
        />
      )}
      <ListCard>
        <SwitchRow
          icon="alarm-outline"
          title={t('reminder.toggle')}
          isOn={status !== 'off'}
          onChange={setReminderEnabled}
        />
      </ListCard>
      <Section title={t('reminder.time')}>
        <ReminderTimeOptions
          selectedTime={reminderTime}
          onSelect={(time) => updateSettings({ reminderTime: time })}
        />
      </Section>
    </Screen>
  );
}
