import {
  queryOptions,
  useMutation,
  type UseMutationResult,
  useQueryClient,
  useSuspenseQuery,
} from '@tanstack/react-query';

import { type SessionLog, upsertLog } from '@/domain/sessionLog';
import { createLogIndex, type LogIndex } from '@/domain/statistics';
import { deleteSessionLog, readSessionLogs, writeSessionLogs } from '@/storage/sessionLogs';

export const sessionLogsQuery = queryOptions({
  queryKey: ['sessionLogs'],
  queryFn: readSessionLogs,
  // Structural sharing would compare every log with its predecessor after each insertion.
  structuralSharing: false,
});

/** Returns every log, newest first. */
export function useSessionLogs(): readonly SessionLog[] {
  return useSuspenseQuery(sessionLogsQuery).data;
}

export function useLogIndex(): LogIndex {
  return useSuspenseQuery({ ...sessionLogsQuery, select: createLogIndex }).data;
}

export function useSaveSessionLog(): UseMutationResult<void, Error, SessionLog> {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (log) => writeSessionLogs([log]),
    onSuccess: (_result, log) => {
      queryClient.setQueryData(sessionLogsQuery.queryKey, (logs = []) => upsertLog(logs, log));
    },
  });
}

export function useDeleteSessionLog(): UseMutationResult<void, Error, string> {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: deleteSessionLog,
    onSuccess: (_result, logId) => {
      queryClient.setQueryData(sessionLogsQuery.queryKey, (logs = []) =>
        logs.filter(({ id }) => id !== logId),
      );
    },
  });
}
