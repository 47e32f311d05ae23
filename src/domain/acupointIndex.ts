import type { Acupoint } from '@/content/acupoints';
import { LOCATION_SYNONYMS } from '@/content/locationSynonyms';
import type { Translations } from '@/i18n/translations';

import { tokenizeText } from './searchTerms';

/** Other abbreviations and names of each meridian that precede a number, by WHO abbreviation. */
const ALTERNATIVE_CODE_PREFIXES: Partial<Record<string, readonly string[]>> = {
  BL: ['UB', 'B', 'Bladder', 'Urinary Bladder'],
  CV: ['REN', 'RN', 'Conception Vessel'],
  GB: ['Gallbladder'],
  GV: ['DU', 'Governor Vessel', 'Governing Vessel'],
  LI: ['Large Intestine'],
  SI: ['Small Intestine'],
  ST: ['Stomach'],
  TE: ['SJ', 'TB', 'TH', 'TW', 'San Jiao', 'Triple Energizer', 'Triple Burner', 'Triple Warmer'],
};

export interface SearchableTexts {
  readonly acupoints: Pick<Translations['acupoints'], 'meridians'>;
  readonly acupointTexts: Translations['acupointTexts'];
  readonly routines: Pick<Translations['routines'], 'areas'>;
}

/** An identifier has no separators. In the other fields, a space precedes each term. */
export interface IndexEntry {
  /** The code and the names that list rows show. */
  readonly primaryIdentifiers: readonly string[];
  /** Every code, name and alias. */
  readonly identifiers: readonly string[];
  readonly summary: string;
  /** The summary, area and meridian. */
  readonly keywords: string;
  /** The keywords and the full location. */
  readonly fullText: string;
}

function getAlternativeCodes(code: string): string[] {
  const prefixes = ALTERNATIVE_CODE_PREFIXES[code.slice(0, 2)] ?? [];
  return prefixes.map((prefix) => prefix + code.slice(2));
}

function createIdentifier(text: string): string {
  return tokenizeText(text).join('');
}

function joinTerms(texts: readonly string[]): string {
  return ` ${tokenizeText(texts.join(' ')).join(' ')}`;
}

function joinTermsWithSynonyms(texts: readonly string[]): string {
  const terms = joinTerms(texts);
  const synonyms = Object.entries(LOCATION_SYNONYMS).flatMap(([word, wordSynonyms]) =>
    terms.includes(` ${word}`) ? wordSynonyms : [],
  );
  return terms + joinTerms(synonyms);
}

export function createIndexEntry(
  acupoint: Acupoint,
  languages: readonly SearchableTexts[],
): IndexEntry {
  const { id, aliases, area, meridian } = acupoint;
  const { pinyin, simplified, kanji, kana, romaji, english } = acupoint.names;
  const shortRomaji = romaji.replace(/([ou])u/g, '$1');
  const alternativeCodes = [id, ...aliases].flatMap(getAlternativeCodes);
  const secondaryNames = [english, romaji, shortRomaji, ...aliases, ...alternativeCodes];
  const primaryIdentifiers = [id, pinyin, simplified, kanji, kana].map(createIdentifier);

  const summary = joinTermsWithSynonyms(languages.map((texts) => texts.acupointTexts[id].summary));
  const keywords =
    summary +
    joinTermsWithSynonyms(languages.map((texts) => texts.routines.areas[area])) +
    joinTerms(languages.map((texts) => texts.acupoints.meridians[meridian]));

  return {
    primaryIdentifiers,
    identifiers: [...primaryIdentifiers, ...secondaryNames.map(createIdentifier)],
    summary,
    keywords,
    fullText: keywords + joinTerms(languages.map((texts) => texts.acupointTexts[id].location)),
  };
}
