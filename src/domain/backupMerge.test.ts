import fc from 'fast-check';

import { ACUPOINT_IDS } from '@/content/acupointIds';
import { METHODS } from '@/content/methods';
import { SCENARIO_IDS } from '@/content/scenarioIds';
import { createFavorites, createSessionLog } from '@test/support/factories';

import { parseBackup, serializeBackup } from './backup';
import { planFavoriteMerge, planMerge } from './backupMerge';
import { FEELINGS, MAX_NOTE_LENGTH, normalizeNote, type SessionLog } from './sessionLog';

const EMPTY_DATA = { sessionLogs: [], favorites: [] };

const timestampArbitrary = fc
  .date({ min: new Date('1970-01-01'), max: new Date('2100-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());

const logArbitrary = fc.record<SessionLog>({
  id: fc.uuid(),
  scenarioId: fc.constantFrom(...SCENARIO_IDS),
  method: fc.constantFrom(...METHODS),
  startedAt: timestampArbitrary,
  endedAt: timestampArbitrary,
  utcOffsetMinutes: fc.integer({ min: -720, max: 840 }),
  activeSeconds: fc.nat(),
  stepsCompleted: fc.nat(15),
  stepsTotal: fc.integer({ min: 15, max: 30 }),
  completed: fc.boolean(),
  feeling: fc.constantFrom(null, ...FEELINGS),
  note: fc.oneof(
    fc.constantFrom(null, ' a\r\nb ', '%{name}', '<b>"\\</b>', '\uFEFFa', '\uD83D', '👩‍👩‍👧'),
    fc.string({ unit: 'binary', maxLength: MAX_NOTE_LENGTH, size: 'max' }).map(normalizeNote),
  ),
});

const backupArbitrary = fc.record({
  exportedAt: timestampArbitrary,
  sessionLogs: fc.uniqueArray(logArbitrary, { selector: ({ id }) => id }),
  favorites: fc.uniqueArray(
    fc.record({ acupointId: fc.constantFrom(...ACUPOINT_IDS), createdAt: timestampArbitrary }),
    { selector: ({ acupointId }) => acupointId },
  ),
});

describe('export followed by import', () => {
  it('loses nothing, through UTF-8 encoding', () => {
    fc.assert(
      fc.property(backupArbitrary, (backup) => {
        const fileContent = Buffer.from(serializeBackup(backup));
        const plan = planMerge(EMPTY_DATA, parseBackup(fileContent.toString()), true);

        expect(plan.newLogs).toEqual(backup.sessionLogs);
        expect(new Set(plan.newFavorites)).toEqual(new Set(backup.favorites));
      }),
    );
  });

  it('adds nothing to the data that was exported', () => {
    fc.assert(
      fc.property(backupArbitrary, fc.boolean(), (backup, isUnlimited) => {
        expect(planMerge(backup, parseBackup(serializeBackup(backup)), isUnlimited)).toEqual({
          newLogs: [],
          existingLogCount: backup.sessionLogs.length,
          newFavorites: [],
          existingFavoriteCount: backup.favorites.length,
          excludedFavoriteCount: 0,
        });
      }),
    );
  });
});

describe('planMerge', () => {
  it('omits a log whose ID exists, even when its content differs', () => {
    const existingLog = createSessionLog({ note: 'Edited' });
    const newLog = createSessionLog();

    const plan = planMerge(
      { ...EMPTY_DATA, sessionLogs: [existingLog] },
      { ...EMPTY_DATA, sessionLogs: [{ ...existingLog, note: 'Original' }, newLog] },
      false,
    );

    expect(plan).toMatchObject({ newLogs: [newLog], existingLogCount: 1 });
  });
});

describe('planFavoriteMerge', () => {
  const backupFavorites = createFavorites('BL2', 'LI20', 'ST6', 'EX-HN3');

  it('adds the newest favorites up to the limit', () => {
    expect(planFavoriteMerge(createFavorites('ST6'), backupFavorites, false)).toMatchObject({
      newFavorites: [{ acupointId: 'EX-HN3' }, { acupointId: 'LI20' }],
      existingFavoriteCount: 1,
      excludedFavoriteCount: 1,
    });
  });

  it('adds none when the current favorites exceed the limit', () => {
    const currentFavorites = createFavorites('ST2', 'ST3', 'ST4', 'ST7');

    expect(planFavoriteMerge(currentFavorites, backupFavorites, false)).toMatchObject({
      newFavorites: [],
      excludedFavoriteCount: 4,
    });
  });
});
