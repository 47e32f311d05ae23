import type { AcupointId } from '@/content/acupointIds';
import type { Acupoint } from '@/content/acupoints';
import type { Translations } from '@/i18n/translations';

import { tokenizeQuery, tokenizeText } from './searchTerms';

/** Meridian abbreviations of other code systems, by WHO abbreviation. */
const ALTERNATIVE_CODE_PREFIXES: Partial<Record<string, readonly string[]>> = {
  BL: ['UB', 'B'],
  CV: ['REN', 'RN'],
  GV: ['DU'],
  TE: ['SJ', 'TB', 'TH', 'TW'],
};
const LATIN_TERM = /^[a-z]/;
const PLURAL_SUFFIX = /([a-z]{3})s$/;

interface SearchableTexts {
  readonly acupoints: Pick<Translations['acupoints'], 'meridians'>;
  readonly acupointTexts: Translations['acupointTexts'];
  readonly routines: Pick<Translations['routines'], 'areas'>;
}

interface IndexEntry {
  /** Codes, names and aliases, each without separators. */
  readonly identifiers: readonly string[];
  /** Terms of the summary, area and meridian, each preceded by a space. */
  readonly keywords: string;
  /** Terms of the full location, each preceded by a space. */
  readonly location: string;
}

interface Query {
  /** The whole query without separators. */
  readonly identifier: string;
  readonly terms: readonly { readonly text: string; readonly keyword: string }[];
}

/** Returns the matches in `acupoints`, best first. Matches of equal rank keep their order. */
type AcupointSearch = (acupoints: readonly Acupoint[], query: string) => Acupoint[];

function getAlternativeCodes(code: string): string[] {
  const prefixes = ALTERNATIVE_CODE_PREFIXES[code.slice(0, 2)] ?? [];
  return prefixes.map((prefix) => prefix + code.slice(2));
}

function joinTerms(texts: readonly string[]): string {
  return ` ${tokenizeText(texts.join(' ')).join(' ')}`;
}

function createIndexEntry(acupoint: Acupoint, languages: readonly SearchableTexts[]): IndexEntry {
  const { id, aliases, area, meridian } = acupoint;
  const { pinyin, simplified, kanji, kana, english } = acupoint.names;
  const alternativeCodes = [id, ...aliases].flatMap(getAlternativeCodes);
  const identifiers = [
    id,
    ...alternativeCodes,
    pinyin,
    simplified,
    kanji,
    kana,
    english,
    ...aliases,
  ];
  const keywords = languages.flatMap(({ acupoints, acupointTexts, routines }) => [
    acupointTexts[id].summary,
    routines.areas[area],
    acupoints.meridians[meridian],
  ]);

  return {
    identifiers: identifiers.map((identifier) => tokenizeText(identifier).join('')),
    keywords: joinTerms(keywords),
    location: joinTerms(languages.map(({ acupointTexts }) => acupointTexts[id].location)),
  };
}

/** A Latin keyword matches the start of a word; Chinese and Japanese have no word boundaries. */
function createKeyword(term: string): string {
  return LATIN_TERM.test(term) ? ` ${term.replace(PLURAL_SUFFIX, '$1')}` : term;
}

function parseQuery(query: string): Query {
  const terms = tokenizeQuery(query);
  return {
    identifier: terms.join(''),
    terms: terms.map((text) => ({ text, keyword: createKeyword(text) })),
  };
}

function hasEveryTerm(query: Query, identifiers: readonly string[], keywords: string): boolean {
  return query.terms.every(
    ({ text, keyword }) =>
      keywords.includes(keyword) || identifiers.some((identifier) => identifier.includes(text)),
  );
}

/** The index of the first matcher that accepts an entry is the entry's rank. */
const MATCHERS: readonly ((entry: IndexEntry, query: Query) => boolean)[] = [
  (entry, query) => entry.identifiers.includes(query.identifier),
  (entry, query) => entry.identifiers.some((identifier) => identifier.startsWith(query.identifier)),
  (entry, query) => hasEveryTerm(query, [], entry.keywords),
  (entry, query) => hasEveryTerm(query, entry.identifiers, entry.keywords),
  (entry, query) => hasEveryTerm(query, entry.identifiers, entry.keywords + entry.location),
];

/** Creates a search over the texts of all `languages`. Each point is indexed on first use. */
export function createAcupointSearch(languages: readonly SearchableTexts[]): AcupointSearch {
  const index = new Map<AcupointId, IndexEntry>();

  function getRank(acupoint: Acupoint, query: Query): number {
    const entry = index.get(acupoint.id) ?? createIndexEntry(acupoint, languages);
    index.set(acupoint.id, entry);
    return MATCHERS.findIndex((isMatch) => isMatch(entry, query));
  }

  return (acupoints, queryText) => {
    const query = parseQuery(queryText);
    return acupoints
      .map((acupoint) => ({ acupoint, rank: getRank(acupoint, query) }))
      .filter(({ rank }) => rank >= 0)
      .sort((first, second) => first.rank - second.rank)
      .map(({ acupoint }) => acupoint);
  };
}
