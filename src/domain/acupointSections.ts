import type { Acupoint } from '@/content/acupoints';

import type { Locale } from './locale';
import { foldKana, removeDiacritics } from './searchTerms';

export interface AcupointSection {
  readonly title: string;
  readonly acupoints: readonly Acupoint[];
}

/** The first kana of each row of the syllabary, in descending code point order. */
const KANA_ROW_TITLES = ['わ', 'ら', 'や', 'ま', 'は', 'な', 'た', 'さ', 'か'];
const FIRST_KANA_ROW_TITLE = 'あ';

function getSortKey({ names }: Acupoint, locale: Locale): string {
  return locale === 'ja' ? foldKana(names.kana) : removeDiacritics(names.pinyin);
}

function getSectionTitle(acupoint: Acupoint, locale: Locale): string {
  const initial = getSortKey(acupoint, locale).charAt(0);
  if (locale !== 'ja') return initial;
  return KANA_ROW_TITLES.find((title) => title <= initial) ?? FIRST_KANA_ROW_TITLE;
}

/** Returns a copy of `acupoints` in kana order for Japanese, and in pinyin order otherwise. */
export function sortAcupoints(acupoints: readonly Acupoint[], locale: Locale): Acupoint[] {
  return acupoints
    .map((acupoint) => ({ acupoint, sortKey: getSortKey(acupoint, locale) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ acupoint }) => acupoint);
}

/** Groups `acupoints` by pinyin initial, or by kana row for Japanese. */
export function getAcupointSections(
  acupoints: readonly Acupoint[],
  locale: Locale,
): AcupointSection[] {
  const acupointsByTitle = new Map<string, Acupoint[]>();
  for (const acupoint of sortAcupoints(acupoints, locale)) {
    const title = getSectionTitle(acupoint, locale);
    acupointsByTitle.set(title, [...(acupointsByTitle.get(title) ?? []), acupoint]);
  }
  return Array.from(acupointsByTitle, ([title, members]) => ({ title, acupoints: members }));
}
