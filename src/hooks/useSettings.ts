import { queryOptions, useQueryClient, useSuspenseQuery } from '@tanstack/react-query';

import { useTranslation } from '@/context/LocaleProvider';
import { useShowToast } from '@/context/ToastContext';
import { type Settings, storedSettings } from '@/storage/settings';

export const settingsQuery = queryOptions({ queryKey: ['settings'], queryFn: storedSettings.read });

export function useSettings(): Settings {
  return useSuspenseQuery(settingsQuery).data;
}

/** Applies `changes` at once. A failed write shows a toast, and keeps them in memory. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const { t } = useTranslation();

  return (changes) => {
    const nextSettings = queryClient.setQueryData(
      settingsQuery.queryKey,
      (settings) => settings && { ...settings, ...changes },
    );
    storedSettings
      .update((settings) => ({ ...settings, ...nextSettings }))
      .catch(() => showToast({ message: t('common.saveFailed') }));
  };
}
