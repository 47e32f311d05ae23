import AsyncStorage from '@react-native-async-storage/async-storage';

import { type SessionLog, sessionLogSchema, sortLogsNewestFirst } from '@/domain/sessionLog';

import { parseEntry, readPairs, writeEntries } from './storageEntry';
import { createTaskQueue } from './taskQueue';

// One key per log: a corrupt value affects one log, and no value reaches Android's row size limit.
const KEY_PREFIX = 'sessionLog:';

const enqueueTask = createTaskQueue();

/** Resolves with every readable log, newest first. */
export function readSessionLogs(): Promise<SessionLog[]> {
  return enqueueTask(async () => {
    const keys = await AsyncStorage.getAllKeys();
    const pairs = await readPairs(keys.filter((key) => key.startsWith(KEY_PREFIX)));
    return sortLogsNewestFirst(
      pairs.flatMap(([, json]) => parseEntry(sessionLogSchema, json) ?? []),
    );
  });
}

/** Inserts each log, or replaces the stored log that has its ID. */
export function writeSessionLogs(logs: readonly SessionLog[]): Promise<void> {
  const entries = logs.map((log) => ({ key: KEY_PREFIX + log.id, value: log }));
  return enqueueTask(() => writeEntries(sessionLogSchema, entries));
}

export function deleteSessionLog(logId: string): Promise<void> {
  return enqueueTask(() => AsyncStorage.removeItem(KEY_PREFIX + logId));
}
