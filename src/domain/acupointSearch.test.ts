import * as fc from 'fast-check';

import { ACUPOINT_IDS } from '@/content/acupointIds';
import { ACUPOINTS, getAcupoint } from '@/content/acupoints';
import { LOCATION_SYNONYMS } from '@/content/locationSynonyms';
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
    'ying2xiang1',
    'ying2 xiang1',
    'Yingxiang point',
    'where is the yingxiang pressure point',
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
    '迎香穴在哪里',
    '迎香穴位置',
    '迎香の位置',
    '迎香（げいこう）',
    'げいこう',
    'ゲイコウ',
    'ｹﾞｲｺｳ',
    'geikou',
    'Geikō',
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
    ['Stomach 6', 'ST6'],
    ['large intestine 20', 'LI20'],
    ['gall bladder 14', 'GB14'],
    ['Triple Warmer 23', 'TE23'],
    ['si4bai2', 'ST2'],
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

  it('ranks a prefix of a displayed name before a prefix of another name', () => {
    const acupoints = [getAcupoint('CV24'), getAcupoint('GV24')];

    expect(searchIds('sh', acupoints)).toEqual(['GV24', 'CV24']);
  });

  it('keeps the input order among matches of equal rank', () => {
    const acupoints = [getAcupoint('GB2'), getAcupoint('SI19')];

    expect(searchIds('ting', acupoints)).toEqual(['GB2', 'SI19']);
  });
});

describe('IME composition', () => {
  it.each([
    "ying'xiang",
    'ying\u2006xi',
    '迎xiang',
    '迎香xu',
    'げいk',
    'げいｋ',
    'けいこ',
    '迎香のつ',
    'yingxiang poi',
  ])('ranks LI20 first for the uncommitted text %j', (query) => {
    expect(searchIds(query)[0]).toBe('LI20');
  });
});

describe('location words', () => {
  it.each([
    ['temple', 'EX-HN5'],
    ['temples', 'EX-HN5'],
    ['こめかみ', 'EX-HN5'],
    ['コメカミ', 'EX-HN5'],
    ['太陽穴', 'EX-HN5'],
    ['between brows', 'EX-HN3'],
    ['between the eyebrows', 'EX-HN3'],
    ["crow's feet", 'GB1'],
    ['philtrum', 'GV26'],
    ['めがしら', 'BL1'],
    ['眉間', 'EX-HN3'],
    ['nose tip', 'GV25'],
    ['法令紋', 'LI20'],
    ['鼻の穴', 'LI19'],
  ])('ranks the best match for %j first: %s', (query, expectedId) => {
    expect(searchIds(query)[0]).toBe(expectedId);
  });

  it.each(['ear pressure points', 'around the ears', '耳朵周围的穴位', 'みみのまわりのツボ'])(
    'ranks the four points at the ear first for %j',
    (query) => {
      expect(searchIds(query).slice(0, 4)).toEqual(['TE21', 'SI19', 'GB2', 'TE17']);
    },
  );

  it('ranks a match in the summary before a match in the area', () => {
    const acupoints = [getAcupoint('ST1'), getAcupoint('BL2')];

    expect(searchIds('眉', acupoints)).toEqual(['BL2', 'ST1']);
  });

  it.each(Object.values(LOCATION_SYNONYMS).flat())('matches the synonym %j', (synonym) => {
    expect(searchIds(synonym)).not.toEqual([]);
  });

  it.each(['large intestine', '大肠经', '大腸經', '大腸経'])('matches the meridian %j', (query) => {
    expect(searchIds(query)).toEqual(['LI20', 'LI19']);
  });

  it('does not match the middle of an English location word', () => {
    expect(searchIds('emple')).toEqual([]);
  });
});

describe('other input', () => {
  it.each(['', '   ', '-', '穴位', '顔のツボ', 'facial pressure points'])(
    'returns every point for %j, which has no terms',
    (query) => {
      expect(searchIds(query)).toEqual(ACUPOINT_IDS);
    },
  );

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
