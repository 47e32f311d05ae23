import { removeDiacritics } from '@/domain/searchTerms';
import { getLandmarkIdsPerSide } from '@/face/facePath';
import { getLandmark } from '@/face/landmarks';
import { en } from '@/i18n/en';
import { ja } from '@/i18n/ja';
import { zh } from '@/i18n/zh';

import { ACUPOINTS, getAcupoint } from './acupoints';

describe('ACUPOINTS', () => {
  it('numbers 33 points from 1', () => {
    const expectedOrders = Array.from({ length: 33 }, (_, index) => index + 1);

    expect(ACUPOINTS.map(({ id }) => getAcupoint(id).mapOrder)).toEqual(expectedOrders);
  });

  it('marks only the landmarks that have the code of the point', () => {
    for (const { id, path } of ACUPOINTS) {
      const landmarkIds = getLandmarkIdsPerSide(path).flat();
      expect(new Set(landmarkIds.map((landmarkId) => getLandmark(landmarkId).name))).toEqual(
        new Set([id]),
      );
    }
  });

  it('has one marker for midline points only', () => {
    const midlinePoints = ACUPOINTS.filter(({ path }) => getLandmarkIdsPerSide(path).length === 1);

    expect(midlinePoints.map(({ id }) => id)).toEqual([
      'EX-HN3',
      'CV24',
      'GV26',
      'GV24',
      'GV25',
      'GV27',
    ]);
  });

  it('displays the names that search and sorting use', () => {
    for (const { id, names } of ACUPOINTS) {
      expect([en, zh, ja].map(({ acupointTexts }) => acupointTexts[id].name)).toEqual([
        removeDiacritics(names.pinyin),
        names.simplified,
        names.kanji,
      ]);
    }
  });
});

describe.each([
  ['en', en.acupointTexts],
  ['zh', zh.acupointTexts],
  ['ja', ja.acupointTexts],
])('acupoint texts in %s', (_locale, texts) => {
  it.each(['summary', 'location', 'detail', 'caution'] as const)(
    'gives each point its own %s',
    (field) => {
      expect(new Set(ACUPOINTS.map(({ id }) => texts[id][field])).size).toBe(ACUPOINTS.length);
    },
  );

  it('states a press time for pressable points only', () => {
    const timedPoints = ACUPOINTS.filter(({ id }) => /4 ?(seconds|秒)/.test(texts[id].detail));

    expect(timedPoints).toEqual(ACUPOINTS.filter(({ routineUse }) => routineUse === 'press'));
  });

  it('measures no location in cun', () => {
    expect(ACUPOINTS.filter(({ id }) => /\bcun\b|寸/.test(texts[id].location))).toEqual([]);
  });
});
