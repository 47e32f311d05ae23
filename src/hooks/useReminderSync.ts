import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useTranslation } from '@/context/LocaleProvider';
import { useServices } from '@/context/ServicesContext';
import { useShowToast } from '@/context/ToastContext';
import type { DailyReminder } from '@/services/reminders';

import { useAppState } from './useAppState';
import { REMINDER_PERMISSION_KEY, useReminderPermission } from './useReminder';
import { useSettings } from './useSettings';

/** Keeps the system's schedule consistent with the settings, the language and the permission. */
export function useReminderSync(): void {
  const { reminders } = useServices();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const { t } = useTranslation();
  const { reminderEnabled, reminderTime } = useSettings();
  const hasPermission = useReminderPermission();
  const isActive = useAppState() === 'active';
  const { mutate: applyReminder } = useMutation({
    // Mutations in one scope run serially, so the last change wins.
    scope: { id: 'reminder' },
    mutationFn: (reminder: DailyReminder | null) =>
      reminder ? reminders.scheduleReminder(reminder) : reminders.cancelReminder(),
    onError: () => showToast({ message: t('reminder.updateFailed') }),
  });

  useEffect(() => {
    if (isActive) void queryClient.invalidateQueries({ queryKey: REMINDER_PERMISSION_KEY });
  }, [isActive, queryClient]);

  // Repeats on each foreground, which retries a failure and applies a new time zone on Android.
  useEffect(() => {
    if (!isActive || (reminderEnabled && hasPermission === undefined)) return;
    const reminder = {
      time: reminderTime,
      title: t('reminder.notification.title'),
      body: t('reminder.notification.body'),
      channelName: t('reminder.title'),
    };
    applyReminder(reminderEnabled && hasPermission ? reminder : null);
  }, [applyReminder, hasPermission, isActive, reminderEnabled, reminderTime, t]);
}
