import type { AcupointId } from '@/content/acupointIds';
import type { Acupoint } from '@/content/acupoints';

import { createIndexEntry, type IndexEntry, type SearchableTexts } from './acupointIndex';
import { tokenizeQuery } from './searchTerms';

const LATIN_TERM = /^[a-z]/;
const PLURAL_SUFFIX = /([a-z]{3})s$/;

interface Query {
  /** The whole query without separators. */
  readonly identifier: string;
  readonly terms: readonly { readonly text: string; readonly keyword: string }[];
}

/** Returns the matches in `acupoints`, best first. Matches of equal rank keep their order. */
type AcupointSearch = (acupoints: readonly Acupoint[], query: string) => Acupoint[];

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

function hasPrefix(identifiers: readonly string[], prefix: string): boolean {
  return identifiers.some((identifier) => identifier.startsWith(prefix));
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
  (entry, query) => query.terms.every(({ text }) => entry.identifiers.includes(text)),
  (entry, query) => hasPrefix(entry.primaryIdentifiers, query.identifier),
  (entry, query) => hasEveryTerm(query, [], entry.summary),
  (entry, query) => hasPrefix(entry.identifiers, query.identifier),
  (entry, query) => hasEveryTerm(query, [], entry.keywords),
  (entry, query) => hasEveryTerm(query, entry.identifiers, entry.keywords),
  (entry, query) => hasEveryTerm(query, entry.identifiers, entry.fullText),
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
