import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import dayjs from 'dayjs';

import { useServices } from '@/context/ServicesContext';
import { type Backup, readBackup, serializeBackup } from '@/domain/backup';
import { type MergePlan, planFavoriteMerge, planLogMerge, planMerge } from '@/domain/backupMerge';
import { sortLogsNewestFirst } from '@/domain/sessionLog';
import { writeSessionLogs } from '@/storage/sessionLogs';

import { useEntitlements } from './useEntitlements';
import { useFavorites, useUpdateFavorites } from './useFavorites';
import { sessionLogsQuery, useSessionLogs } from './useSessionLogs';
import { useSingleFlight } from './useSingleFlight';
import { useTimedEntitlementRefresh } from './useTimedEntitlementRefresh';

const REFRESH_TIMEOUT_MS = 5000;

export interface ImportPreview {
  readonly backup: Backup;
  readonly plan: MergePlan;
  /** False when the store did not answer, so `plan` applies the cached favorites limit. */
  readonly areEntitlementsFresh: boolean;
}

export function useExportBackup(): UseMutationResult<void, Error, void> {
  const { backupFiles } = useServices();
  const sessionLogs = useSessionLogs();
  const favorites = useFavorites();

  const exportBackup = useSingleFlight(() => {
    const now = dayjs();
    return backupFiles.shareFile(
      `jadeline-backup-${now.format('YYYY-MM-DD')}.json`,
      serializeBackup({ exportedAt: now.toISOString(), sessionLogs, favorites }),
    );
  });

  return useMutation({ mutationFn: exportBackup });
}

/** Picks and validates a file without importing it. The result is null for a cancelled picker. */
export function usePreviewImport(): UseMutationResult<ImportPreview | null, Error, void> {
  const { backupFiles } = useServices();
  const sessionLogs = useSessionLogs();
  const favorites = useFavorites();
  const refreshEntitlements = useTimedEntitlementRefresh(REFRESH_TIMEOUT_MS);

  const previewImport = useSingleFlight(async () => {
    const file = await backupFiles.pickFile();
    if (!file) return null;
    const backup = await readBackup(file);
    const refreshStartMs = Date.now();
    const { unlimitedFavorites, checkedAt } = await refreshEntitlements();
    return {
      backup,
      plan: planMerge({ sessionLogs, favorites }, backup, unlimitedFavorites),
      areEntitlementsFresh: checkedAt !== null && Date.parse(checkedAt) >= refreshStartMs,
    };
  });

  return useMutation({ mutationFn: previewImport });
}

/** Idempotent: repeating a failed import adds only the entries that are still missing. */
export function useImportBackup(): UseMutationResult<MergePlan, Error, Backup> {
  const queryClient = useQueryClient();
  const sessionLogs = useSessionLogs();
  const favorites = useFavorites();
  const updateFavorites = useUpdateFavorites();
  const { unlimitedFavorites } = useEntitlements();

  return useMutation({
    mutationFn: async (backup) => {
      const plan = planMerge({ sessionLogs, favorites }, backup, unlimitedFavorites);
      await writeSessionLogs(plan.newLogs);
      // Plans again, because both lists can change while a long history is written.
      queryClient.setQueryData(sessionLogsQuery.queryKey, (currentLogs = []) =>
        sortLogsNewestFirst([...currentLogs, ...planLogMerge(currentLogs, plan.newLogs).newLogs]),
      );
      await updateFavorites((currentFavorites) => [
        ...currentFavorites,
        ...planFavoriteMerge(currentFavorites, plan.newFavorites, unlimitedFavorites).newFavorites,
      ]);
      return plan;
    },
  });
}
