import type { Locale } from '@/domain/locale';
import { getTranslationEntries } from '@test/support/translationEntries';

const STYLE_RULES: [locale: Locale, rule: string, violationPattern: RegExp][] = [
  ['en', 'use typographic quotes and ellipses', /['"]|\.\.\./],
  ['en', 'use American spelling', /cancell(ed|ing)|favourite|centre|colour|honour/i],
  ['zh', 'use full-width punctuation', /\p{Script=Han}[,.:;?!()]/u],
  ['zh', 'have a space around Latin text', /\p{Script=Han}[A-Za-z\d]|[A-Za-z\d]\p{Script=Han}/u],
  ['zh', 'contain no synonym of an established term', /点按|点击|前置相机|账号|会话|鼻唇沟/],
  ['ja', 'use full-width punctuation', /[\p{Script=Han}ぁ-ー][,.:;?!()]/u],
  ['ja', 'contain no synonym of an established term', /インカメラ|フロントカメラ|感想|ハンドケア/],
];

function getPlaceholders(locale: Locale) {
  return new Set(
    getTranslationEntries(locale).flatMap(([key, text]) => {
      const baseKey = key.replace(/\.(one|other)$/, '');
      return (text.match(/%\{\w+\}/g) ?? []).map((placeholder) => `${baseKey}: ${placeholder}`);
    }),
  );
}

it.each(STYLE_RULES)('%s strings %s', (locale, _rule, violationPattern) => {
  const violations = getTranslationEntries(locale)
    .filter(([key]) => !key.startsWith('common.dateFormats.'))
    .filter(([, text]) => violationPattern.test(text));

  expect(violations).toEqual([]);
});

it.each(['zh', 'ja'] as const)('%s strings have the placeholders of the en strings', (locale) => {
  expect(getPlaceholders(locale)).toEqual(getPlaceholders('en'));
});
