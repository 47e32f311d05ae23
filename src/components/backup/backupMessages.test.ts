import { BackupError } from '@/domain/backupError';
import { LOCALES } from '@/domain/locale';
import { createTranslator } from '@/i18n/translator';

import { formatEntryCounts, getRejectionMessage } from './backupMessages';

const { t } = createTranslator('en');
const LOG_LOCATION = { listName: 'sessionLogs', entryIndex: 2, fieldName: 'feeling' } as const;
const FAVORITE_LOCATION = {
  listName: 'favorites',
  entryIndex: 0,
  fieldName: 'acupointId',
} as const;

const REJECTIONS: [expectedCause: string, error: Error][] = [
  ['couldn’t be opened', new Error('No such file')],
  ['larger than 20 MB', new BackupError('tooLarge')],
  ['is empty', new BackupError('empty')],
  ['isn’t a Jadeline backup', new BackupError('notBackup')],
  ['incomplete or damaged', new BackupError('damaged')],
  ['newer version', new BackupError('newerVersion')],
  ['invalid export date', new BackupError('invalidExportDate')],
  ['Session 3 in this backup is a duplicate', new BackupError('duplicateId', LOG_LOCATION)],
  ['is for a routine', new BackupError('unknownScenario', LOG_LOCATION)],
  [
    'Favorite 1 in this backup is an acupoint',
    new BackupError('unknownAcupoint', FAVORITE_LOCATION),
  ],
  ['invalid date', new BackupError('invalidDate', LOG_LOCATION)],
  ['longer than 500 characters', new BackupError('invalidNote', LOG_LOCATION)],
  ['invalid value for “feeling”', new BackupError('invalidValue', LOG_LOCATION)],
];

describe('getRejectionMessage', () => {
  it.each(REJECTIONS)('names the cause "%s"', (expectedCause, error) => {
    expect(getRejectionMessage(error, t)).toContain(expectedCause);
  });

  it.each(LOCALES)('fills every placeholder in %s', (locale) => {
    const messages = REJECTIONS.map(([, error]) =>
      getRejectionMessage(error, createTranslator(locale).t),
    );

    expect(messages.filter((message) => message.includes('[missing'))).toEqual([]);
  });
});

describe('formatEntryCounts', () => {
  it.each([
    [0, 0, null],
    [1, 0, '1 session'],
    [0, 2, '2 favorites'],
    [2, 1, '2 sessions and 1 favorite'],
  ])('formats %i logs and %i favorites as %j', (logCount, favoriteCount, expectedText) => {
    expect(formatEntryCounts(logCount, favoriteCount, t)).toBe(expectedText);
  });
});
