import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useTranslation } from '@/context/LocaleProvider';
import { useServices } from '@/context/ServicesContext';
import { useShowToast } from '@/context/ToastContext';
import type { DailyReminder } from '@/services/reminders';

import { useAppState } from './useAppState';
import { useSettings, useUpdateSettings } from './useSettings';

const PERMISSION_QUERY_KEY = ['reminderPermission'];

/** `blocked` means enabled without notification permission; the reminder starts once it is granted. */
export function useReminderStatus(): 'off' | 'on' | 'blocked' {
  const { reminderEnabled } = useSettings();
  const hasPermission = useReminderPermission();
  if (!reminderEnabled) return 'off';
  return hasPermission === false ? 'blocked' : 'on';
}

/** Returns undefined until the first check has resolved. */
function useReminderPermission(): boolean | undefined {
  const { reminders } = useServices();
  return useQuery({ queryKey: PERMISSION_QUERY_KEY, queryFn: reminders.hasPermission }).data;
}

/** Enabling the reminder is the only action that requests notification permission. */
export function useSetReminderEnabled(): (isEnabled: boolean) => void {
  const { reminders } = useServices();
  const queryClient = useQueryClient();
  const updateSettings = useUpdateSettings();
  const showToast = useShowToast();
  const { t } = useTranslation();
  const { mutate: enableReminder } = useMutation({
    mutationFn: reminders.requestPermission,
    onSuccess: (hasPermission) => {
      queryClient.setQueryData(PERMISSION_QUERY_KEY, hasPermission);
      updateSettings({ reminderEnabled: true });
    },
    onError: () => showToast({ message: t('reminder.updateFailed') }),
  });

  return (isEnabled) => {
    if (isEnabled) enableReminder();
    else updateSettings({ reminderEnabled: false });
  };
}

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
    if (isActive) void queryClient.invalidateQueries({ queryKey: PERMISSION_QUERY_KEY });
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
