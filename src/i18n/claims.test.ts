import { type Locale, LOCALES } from '@/domain/locale';
import { getTranslationEntries } from '@test/support/translationEntries';

const CLAIM_PATTERNS: Record<Locale, RegExp> = {
  en: /\b(treat|cure|detox|drain|lift|slim|anti-ag)/i,
  zh: /治疗|疗程|主治|功效|排毒|瘦脸|祛皱/,
  ja: /治療|効く|改善|小顔|リフトアップ|むくみ解消/,
};

const NEGATION_PATTERNS: Record<Locale, RegExp> = {
  en: /\b(no|not|never)\b|n[’']t\b/i,
  zh: /不|并非/,
  ja: /ません|ではなく/,
};

function findClaims(entries: [key: string, text: string][], locale: Locale) {
  return entries.flatMap(([key, text]) =>
    text
      .split(/[.。]/)
      .filter((sentence) => CLAIM_PATTERNS[locale].test(sentence))
      .filter((sentence) => !(key.startsWith('legal.') && NEGATION_PATTERNS[locale].test(sentence)))
      .map((sentence) => `${key}: ${sentence}`),
  );
}

describe('medical and cosmetic claims', () => {
  it.each(LOCALES)('occur in no %s string', (locale) => {
    expect(findClaims(getTranslationEntries(locale), locale)).toEqual([]);
  });

  it('are allowed only as negated sentences of the legal namespace', () => {
    const claims = findClaims(
      [
        ['legal.negated', 'It does not treat anything.'],
        ['legal.affirmed', 'It treats pain. It is not a drug.'],
        ['routines.negated', 'It does not slim.'],
      ],
      'en',
    );

    expect(claims).toEqual([
      'legal.affirmed: It treats pain',
      'routines.negated: It does not slim',
    ]);
  });
});
