import type { Acupoint } from '@/content/acupoints';

import type { Locale } from './locale';
import { removeDiacritics } from './searchTerms';

export interface AcupointSection {
  readonly title: string;
  readonly acupoints: readonly Acupoint[];
}

/** The first kana of each row of the syllabary, in descending code point order. */
const KANA_ROW_TITLES = ['わ', 'ら', 'や', 'ま', 'は', 'な', 'た', 'さ', 'か'];
const FIRST_KANA_ROW_TITLE = 'あ';
const VOICING_MARKS = /[\u3099\u309a]/g;
const SMALL_KANA = /[っゃゅょ]/g;

/** Japanese dictionaries sort voiced and small kana as their plain forms. */
function getKanaSortKey(kana: string): string {
  return kana
    .normalize('NFD')
    .replace(VOICING_MARKS, '')
    .replace(SMALL_KANA, (smallKana) => String.fromCharCode(smallKana.charCodeAt(0) + 1));
}

function getSortKey({ names }: Acupoint, locale: Locale): string {
  return locale === 'ja' ? getKanaSortKey(names.kana) : removeDiacritics(names.pinyin);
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
