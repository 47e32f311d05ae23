import fixture from '@test/fixtures/backup-v1.json';

import { parseBackup, readBackup, serializeBackup } from './backup';
import { BackupError } from './backupError';

const FIXTURE_TEXT = JSON.stringify(fixture, null, 2);
const { exportedAt, favorites, sessionLogs } = fixture;
const EXPECTED_BACKUP = { exportedAt, favorites, sessionLogs };
const MAX_SIZE_BYTES = 20 * 1024 * 1024;

function createBackupText(overrides: object) {
  return JSON.stringify({ ...fixture, ...overrides });
}

describe('parseBackup', () => {
  it('opens the version 1 fixture', () => {
    expect(parseBackup(FIXTURE_TEXT)).toEqual(EXPECTED_BACKUP);
  });

  it.each([
    ['a byte order mark', `\uFEFF${FIXTURE_TEXT}`],
    ['CRLF line endings', FIXTURE_TEXT.replaceAll('\n', '\r\n')],
    ['no indentation', JSON.stringify(fixture)],
  ])('accepts a file with %s', (_description, text) => {
    expect(parseBackup(text)).toEqual(EXPECTED_BACKUP);
  });

  it('accepts a file without entries', () => {
    const entries = { favorites: [], sessionLogs: [] };

    expect(parseBackup(createBackupText(entries))).toMatchObject(entries);
  });

  it.each([
    ['500 code points', '😌'.repeat(500), '😌'.repeat(500)],
    ['no characters', '', null],
    ['only whitespace', ' \n\u3000', null],
  ])('reads a note of %s', (_description, note, expectedNote) => {
    const text = createBackupText({ sessionLogs: [{ ...sessionLogs[0], note }] });

    expect(parseBackup(text).sessionLogs).toMatchObject([{ note: expectedNote }]);
  });

  it('drops entitlements that were added to the file', () => {
    const text = createBackupText({ entitlements: { unlimitedFavorites: true } });

    expect(parseBackup(text)).toStrictEqual(EXPECTED_BACKUP);
  });

  it.each([
    ['whitespace', 'empty', ' \n'],
    ['CSV', 'notBackup', 'date,scenario\n2027-01-08,jaw'],
    ['null', 'notBackup', 'null'],
    ['an array', 'notBackup', '[]'],
    ['JSON of another app', 'notBackup', '{"version":9}'],
    ['version 2', 'newerVersion', '{"format":"jadeline-backup","version":2}'],
    ['version 0', 'damaged', createBackupText({ version: 0 })],
    ['a missing list', 'damaged', createBackupText({ favorites: undefined })],
    ['a null entry', 'damaged', createBackupText({ sessionLogs: [null] })],
    [
      'an impossible exportedAt',
      'invalidExportDate',
      createBackupText({ exportedAt: '2027-02-31T00:00:00Z' }),
    ],
  ] as const)('rejects %s as %s', (_description, expectedCode, text) => {
    expect(() => parseBackup(text)).toThrow(new BackupError(expectedCode));
  });

  it('rejects a file truncated at any offset after its format marker as damaged', () => {
    for (let length = FIXTURE_TEXT.indexOf(','); length < FIXTURE_TEXT.length; length++) {
      expect(() => parseBackup(FIXTURE_TEXT.slice(0, length))).toThrow('damaged');
    }
  });

  it.each([
    ['id', 'duplicateId', sessionLogs[0]?.id],
    ['id', 'invalidValue', 'not-a-uuid'],
    ['scenarioId', 'unknownScenario', 'neck'],
    ['scenarioId', 'invalidValue', undefined],
    ['startedAt', 'invalidDate', '2027-01-08T12:00:00+09'],
    ['endedAt', 'invalidDate', '2027-02-31T12:00:00.000Z'],
    ['endedAt', 'invalidDate', '0027-01-08T12:00:00.000Z'],
    ['endedAt', 'invalidDate', '9999-12-31T23:59:59-12:00'],
    ['stepsCompleted', 'invalidValue', 99],
    ['note', 'invalidNote', 'あ'.repeat(501)],
    ['feeling', 'invalidValue', 6],
    ['activeSeconds', 'invalidValue', -1],
    ['utcOffsetMinutes', 'invalidValue', 900],
  ] as const)('locates an invalid %s of a log as %s', (fieldName, expectedCode, value) => {
    const text = createBackupText({
      sessionLogs: [sessionLogs[0], { ...sessionLogs[1], [fieldName]: value }],
    });

    expect(() => parseBackup(text)).toThrow(
      new BackupError(expectedCode, { listName: 'sessionLogs', entryIndex: 1, fieldName }),
    );
  });

  it.each([
    ['acupointId', 'duplicateId', 'EX-HN3'],
    ['acupointId', 'unknownAcupoint', 'LI4'],
    ['createdAt', 'invalidDate', '01/02/2027'],
  ] as const)('locates an invalid %s of a favorite as %s', (fieldName, expectedCode, value) => {
    const text = createBackupText({
      favorites: [favorites[0], { ...favorites[1], [fieldName]: value }],
    });

    expect(() => parseBackup(text)).toThrow(
      new BackupError(expectedCode, { listName: 'favorites', entryIndex: 1, fieldName }),
    );
  });
});

describe('serializeBackup', () => {
  it('writes the format of the version 1 fixture', () => {
    expect(serializeBackup(parseBackup(FIXTURE_TEXT))).toBe(`${FIXTURE_TEXT}\n`);
  });
});

describe('readBackup', () => {
  it('reads a file of exactly 20 MB', async () => {
    const file = { sizeBytes: MAX_SIZE_BYTES, readText: () => Promise.resolve(FIXTURE_TEXT) };

    expect(await readBackup(file)).toEqual(EXPECTED_BACKUP);
  });

  it('rejects a larger file without reading it', async () => {
    const readText = jest.fn();

    await expect(readBackup({ sizeBytes: MAX_SIZE_BYTES + 1, readText })).rejects.toThrow(
      new BackupError('tooLarge'),
    );
    expect(readText).not.toHaveBeenCalled();
  });
});
