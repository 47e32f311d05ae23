import * as v from 'valibot';

import { BackupError, type BackupErrorCode, type BackupErrorLocation } from './backupError';
import { type Favorite, favoriteSchema } from './favorites';
import { type SessionLog, sessionLogSchema } from './sessionLog';
import { timestampSchema } from './timestamp';

const BACKUP_FORMAT = 'jadeline-backup';
const BACKUP_VERSION = 1;
export const MAX_BACKUP_SIZE_MB = 20;
const BYTES_PER_MB = 1024 * 1024;

const ERROR_CODES_BY_FIELD: Partial<Record<string, BackupErrorCode>> = {
  scenarioId: 'unknownScenario',
  acupointId: 'unknownAcupoint',
  startedAt: 'invalidDate',
  endedAt: 'invalidDate',
  createdAt: 'invalidDate',
  note: 'invalidNote',
};

export interface UserData {
  readonly sessionLogs: readonly SessionLog[];
  readonly favorites: readonly Favorite[];
}

export interface Backup extends UserData {
  readonly exportedAt: string;
}

/** A file whose size is known before its content is read. */
export interface TextFile {
  readonly sizeBytes: number;
  readText: () => Promise<string>;
}

const formatSchema = v.object({ format: v.literal(BACKUP_FORMAT) });
const newerVersionSchema = v.object({ version: v.pipe(v.number(), v.gtValue(BACKUP_VERSION)) });
const backupSchema = v.object({
  version: v.literal(BACKUP_VERSION),
  exportedAt: timestampSchema,
  favorites: v.array(favoriteSchema),
  sessionLogs: v.array(sessionLogSchema),
});
const entryPathSchema = v.tuple([v.picklist(['sessionLogs', 'favorites']), v.number(), v.string()]);

export function serializeBackup({ exportedAt, favorites, sessionLogs }: Backup): string {
  // `format` is the first key, so that a truncated file is still recognized as a backup.
  const document = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt,
    favorites,
    sessionLogs,
  };
  return `${JSON.stringify(document, null, 2)}\n`;
}

function parseDocument(text: string): unknown {
  // trim also removes a byte order mark.
  const json = text.trim();
  if (json === '') throw new BackupError('empty');
  try {
    return JSON.parse(json);
  } catch {
    throw new BackupError(json.includes(BACKUP_FORMAT) ? 'damaged' : 'notBackup');
  }
}

function createIssueError(issue: v.BaseIssue<unknown>): BackupError {
  const path = issue.path?.map(({ key }) => key);
  if (path?.[0] === 'exportedAt') return new BackupError('invalidExportDate');
  if (!v.is(entryPathSchema, path)) return new BackupError('damaged');
  const [listName, entryIndex, fieldName] = path;
  const fieldCode = typeof issue.input === 'string' ? ERROR_CODES_BY_FIELD[fieldName] : undefined;
  return new BackupError(fieldCode ?? 'invalidValue', { listName, entryIndex, fieldName });
}

function assertUniqueField<Entry>(
  entries: readonly Entry[],
  listName: BackupErrorLocation['listName'],
  fieldName: keyof Entry & string,
): void {
  const seenValues = new Set<unknown>();
  entries.forEach((entry, entryIndex) => {
    if (seenValues.has(entry[fieldName])) {
      throw new BackupError('duplicateId', { listName, entryIndex, fieldName });
    }
    seenValues.add(entry[fieldName]);
  });
}

/** Throws a BackupError for the first defect in `text`. Unknown keys are dropped. */
export function parseBackup(text: string): Backup {
  const document = parseDocument(text);
  if (!v.is(formatSchema, document)) throw new BackupError('notBackup');
  if (v.is(newerVersionSchema, document)) throw new BackupError('newerVersion');

  const result = v.safeParse(backupSchema, document, { abortEarly: true });
  if (!result.success) throw createIssueError(result.issues[0]);
  const { exportedAt, favorites, sessionLogs } = result.output;
  assertUniqueField(favorites, 'favorites', 'acupointId');
  assertUniqueField(sessionLogs, 'sessionLogs', 'id');
  return { exportedAt, favorites, sessionLogs };
}

/** Rejects a `file` over MAX_BACKUP_SIZE_MB without reading it. */
export async function readBackup(file: TextFile): Promise<Backup> {
  if (file.sizeBytes > MAX_BACKUP_SIZE_MB * BYTES_PER_MB) throw new BackupError('tooLarge');
  return parseBackup(await file.readText());
}
