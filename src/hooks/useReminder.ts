import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useTranslation } from '@/context/LocaleProvider';
import { useServices } from '@/context/ServicesContext';
import { useShowToast } from '@/context/ToastContext';

import { useSettings, useUpdateSettings } from './useSettings';

export const REMINDER_PERMISSION_KEY = ['reminderPermission'];

/** `blocked` means enabled without notification permission; the reminder starts once it is granted. */
export function useReminderStatus(): 'off' | 'on' | 'blocked' {
  const { reminderEnabled } = useSettings();
  const hasPermission = useReminderPermission();
  if (!reminderEnabled) return 'off';
  return hasPermission === false ? 'blocked' : 'on';
}

/** Returns undefined until the first check has resolved. */
export function useReminderPermission(): boolean | undefined {
  const { reminders } = useServices();
  return useQuery({ queryKey: REMINDER_PERMISSION_KEY, queryFn: reminders.hasPermission }).data;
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
      queryClient.setQueryData(REMINDER_PERMISSION_KEY, hasPermission);
      updateSettings({ reminderEnabled: true });
    },
    onError: () => showToast({ message: t('reminder.updateFailed') }),
  });

  return (isEnabled) => {
    if (isEnabled) enableReminder();
    else updateSettings({ reminderEnabled: false });
  };
}
