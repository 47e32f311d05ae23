import { MAX_BACKUP_SIZE_MB } from '@/domain/backup';
import { BackupError } from '@/domain/backupError';
import { MAX_NOTE_LENGTH } from '@/domain/sessionLog';
import type { Translate } from '@/i18n/translator';

function getRejectionCause(error: Error, t: Translate): string {
  if (!(error instanceof BackupError)) return t('backup.errors.unreadable');
  const { code, location } = error;
  return t(`backup.errors.${code}`, {
    maxSizeMb: MAX_BACKUP_SIZE_MB,
    maxNoteLength: MAX_NOTE_LENGTH,
    ...(location && {
      entry: t(`backup.entries.${location.listName}`, { number: location.entryIndex + 1 }),
      fieldName: location.fieldName,
    }),
  });
}

export function getRejectionMessage(error: Error, t: Translate): string {
  return t('backup.rejection', { cause: getRejectionCause(error, t) });
}

/** Returns a phrase such as "2 sessions and 1 favorite" without zero counts, or null if both are 0. */
export function formatEntryCounts(
  logCount: number,
  favoriteCount: number,
  t: Translate,
): string | null {
  const sessions = logCount === 0 ? null : t('backup.sessionCount', { count: logCount });
  const favorites =
    favoriteCount === 0 ? null : t('backup.favoriteCount', { count: favoriteCount });
  if (sessions === null || favorites === null) return sessions ?? favorites;
  return t('backup.bothCounts', { sessions, favorites });
}
