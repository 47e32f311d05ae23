import { ACUPOINTS } from '@/content/acupoints';

import { getAcupointSections, sortAcupoints } from './acupointSections';
import { LOCALES } from './locale';

describe('sortAcupoints', () => {
  it.each([
    ['en', 'pinyin', 'en'],
    ['zh', 'pinyin', 'en'],
    ['ja', 'kana', 'ja'],
  ] as const)(
    'sorts %s by %s in the order of Intl.Collator',
    (locale, nameType, collatorLocale) => {
      const names = sortAcupoints(ACUPOINTS, locale).map((acupoint) => acupoint.names[nameType]);

      expect(names).toEqual([...names].sort(new Intl.Collator(collatorLocale).compare));
    },
  );
});

describe('getAcupointSections', () => {
  it.each([
    ['en', 'CDEJKQSTXY'],
    ['zh', 'CDEJKQSTXY'],
    ['ja', 'あかさたやわ'],
  ] as const)('titles the %s sections %s', (locale, expectedTitles) => {
    const titles = getAcupointSections(ACUPOINTS, locale).map(({ title }) => title);

    expect(titles.join('')).toBe(expectedTitles);
  });

  it.each(LOCALES)('includes every point once in %s', (locale) => {
    const acupoints = getAcupointSections(ACUPOINTS, locale).flatMap(
      (section) => section.acupoints,
    );

    expect(acupoints).toEqual(sortAcupoints(ACUPOINTS, locale));
  });

  it('assigns a voiced initial to the row of its plain kana', () => {
    const acupoints = ACUPOINTS.filter(({ names }) => names.kana === 'げいこう');

    expect(getAcupointSections(acupoints, 'ja')).toEqual([{ title: 'か', acupoints }]);
  });
});
