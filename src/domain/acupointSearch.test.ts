import * as fc from 'fast-check';

import { ACUPOINT_IDS } from '@/content/acupointIds';
import { ACUPOINTS, getAcupoint } from '@/content/acupoints';
import { en } from '@/i18n/en';
import { ja } from '@/i18n/ja';
import { zh } from '@/i18n/zh';

import { createAcupointSearch } from './acupointSearch';

const searchAcupoints = createAcupointSearch([en, zh, ja]);

function searchIds(query: string, acupoints = ACUPOINTS) {
  return searchAcupoints(acupoints, query).map(({ id }) => id);
}

describe('names and codes', () => {
  it.each([
    'yingxiang',
    'Ying Xiang',
    'yíngxiāng',
    'yíngxiāng'.normalize('NFD'),
    '  YINGXIANG ',
    'Yingxiang point',
    'ying xiang xue',
    'welcome fragrance',
    'LI20',
    'LI 20',
    'li-20',
    'L.I. 20',
    'ＬＩ２０',
    'ｌｉー２０',
    'LI20 迎香',
    '迎香',
    '迎香穴',
    '迎香のツボ',
    'げいこう',
    'ゲイコウ',
    'ｹﾞｲｺｳ',
  ])('ranks LI20 first for %j', (query) => {
    expect(searchIds(query)[0]).toBe('LI20');
  });

  it.each(ACUPOINTS)('ranks $id first for its code and each name and alias', (acupoint) => {
    const queries = [acupoint.id, ...Object.values({ ...acupoint.names }), ...acupoint.aliases];

    expect(queries.map((query) => searchIds(query)[0])).toEqual(queries.map(() => acupoint.id));
  });

  it.each([
    ['DU26', 'GV26'],
    ['du 29', 'EX-HN3'],
    ['REN24', 'CV24'],
    ['RN-24', 'CV24'],
    ['SJ23', 'TE23'],
    ['TB 23', 'TE23'],
    ['UB2', 'BL2'],
    ['ST06', 'ST6'],
    ['st 1', 'ST1'],
    ['ex hn 5', 'EX-HN5'],
    ['M-HN-18', 'M-HN18'],
    ['人中穴', 'GV26'],
    ['聽宫', 'SI19'],
  ])('returns only one point for %j: %s', (query, expectedId) => {
    expect(searchIds(query)).toEqual([expectedId]);
  });

  it('ranks an exact code before a code that it prefixes', () => {
    expect(searchIds('GB1')).toEqual(['GB1', 'GB14']);
  });

  it('ranks an exact name before a name that contains it', () => {
    const acupoints = [getAcupoint('EX-HN8'), getAcupoint('LI20')];

    expect(searchIds('迎香', acupoints)).toEqual(['LI20', 'EX-HN8']);
  });

  it('keeps the input order among matches of equal rank', () => {
    const acupoints = [getAcupoint('GB2'), getAcupoint('SI19')];

    expect(searchIds('ting', acupoints)).toEqual(['GB2', 'SI19']);
  });
});

describe('IME composition', () => {
  it.each(["ying'xiang", 'ying\u2006xi', '迎xiang', 'げいk', 'げいｋ'])(
    'ranks LI20 first for the uncommitted text %j',
    (query) => {
      expect(searchIds(query)[0]).toBe('LI20');
    },
  );
});

describe('location words', () => {
  it.each([
    ['temple', 'EX-HN5'],
    ['temples', 'EX-HN5'],
    ['こめかみ', 'EX-HN5'],
    ['コメカミ', 'EX-HN5'],
    ['太陽穴', 'EX-HN5'],
    ['between brows', 'EX-HN3'],
    ['眉間', 'EX-HN3'],
    ['nose tip', 'GV25'],
    ['法令紋', 'LI20'],
    ['鼻の穴', 'LI19'],
  ])('ranks the best match for %j first: %s', (query, expectedId) => {
    expect(searchIds(query)[0]).toBe(expectedId);
  });

  it.each(['large intestine', '大肠经', '大腸經', '大腸経'])('matches the meridian %j', (query) => {
    expect(searchIds(query)).toEqual(['LI20', 'LI19']);
  });

  it('does not match the middle of an English location word', () => {
    expect(searchIds('emple')).toEqual([]);
  });
});

describe('other input', () => {
  it.each(['', '   ', '-', '穴位'])('returns every point for %j, which has no terms', (query) => {
    expect(searchIds(query)).toEqual(ACUPOINT_IDS);
  });

  it.each(['LI4', '合谷', 'knee', 'висок', '😀', 'constructor', '.*zzz('])(
    'returns nothing for %j',
    (query) => {
      expect(searchIds(query)).toEqual([]);
    },
  );

  it('returns each point at most once for any string', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (query) => {
        const ids = searchIds(query);
        expect(new Set(ids).size).toBe(ids.length);
      }),
    );
  });
});
