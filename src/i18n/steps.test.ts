import { getAcupoint } from '@/content/acupoints';
import { METHODS } from '@/content/methods';
import { getRoutineSteps } from '@/content/routines';
import { SCENARIO_IDS } from '@/content/scenarioIds';
import { type Locale, LOCALES } from '@/domain/locale';
import { getTranslationEntries } from '@test/support/translationEntries';

import type { TranslationKey } from './translations';

const STEPS = SCENARIO_IDS.flatMap((id) =>
  METHODS.flatMap((method) => getRoutineSteps(id, method)),
);
const MAX_LINE_LENGTHS = { en: 30, zh: 15, ja: 15 };
const SENTENCE_PAUSE_SECONDS = 0.5;
const KATAKANA_CODE_OFFSET = 0x60;

// Conservative rates of a synthesized voice at its default speed.
const ENGLISH_SYLLABLES_PER_SECOND = 3.8;
const CHINESE_CHARACTERS_PER_SECOND = 4;
const JAPANESE_MORAE_PER_SECOND = 6.5;

function countMatches(text: string, pattern: RegExp) {
  return text.match(pattern)?.length ?? 0;
}

function estimateSpeechSeconds(text: string, locale: Locale) {
  switch (locale) {
    case 'en':
      return countMatches(text, /[aeiouy]+/gi) / ENGLISH_SYLLABLES_PER_SECOND;
    case 'zh':
      return text.length / CHINESE_CHARACTERS_PER_SECOND;
    case 'ja':
      // Counts each kanji as two morae.
      return (text.length + countMatches(text, /\p{Script=Han}/gu)) / JAPANESE_MORAE_PER_SECOND;
  }
}

function convertToKatakana(hiragana: string) {
  return hiragana.replace(/./g, (kana) =>
    String.fromCharCode(kana.charCodeAt(0) + KATAKANA_CODE_OFFSET),
  );
}

function createStringLookup(locale: Locale) {
  const texts = new Map(getTranslationEntries(locale));
  return (key: TranslationKey) => texts.get(key) ?? '';
}

describe.each(LOCALES)('%s step strings', (locale) => {
  const getString = createStringLookup(locale);

  it('exist for every step', () => {
    const keys = STEPS.flatMap((step) => [step.titleKey, step.spokenTitleKey, step.instructionKey]);

    expect(keys.filter((key) => getString(key) === '')).toEqual([]);
  });

  it('fit a title on one line', () => {
    const titles = STEPS.map((step) => getString(step.titleKey));

    expect(titles.filter(({ length }) => length > MAX_LINE_LENGTHS[locale])).toEqual([]);
  });

  it('fit an instruction on two lines', () => {
    const instructions = STEPS.map((step) => getString(step.instructionKey));

    expect(instructions.filter(({ length }) => length > 2 * MAX_LINE_LENGTHS[locale])).toEqual([]);
  });

  it('can be spoken within the 6 s countdown', () => {
    const longUtterances = STEPS.map(
      (step) => getString(step.spokenTitleKey) + getString(step.instructionKey),
    ).filter((text) => estimateSpeechSeconds(text, locale) + SENTENCE_PAUSE_SECONDS >= 6);

    expect(longUtterances).toEqual([]);
  });

  it('mention the bone in every step near the eyes', () => {
    const instructions = STEPS.filter(({ pathId }) =>
      /^(brow|underEye|BL2|EX-HN4|TE23|ST2)/.test(pathId),
    ).map((step) => getString(step.instructionKey));

    expect(instructions.filter((text) => !/bone|骨/.test(text))).toEqual([]);
  });

  it.each(SCENARIO_IDS)('say to wipe the fingertips before the first %s press by hand', (id) => {
    const firstPress = getRoutineSteps(id, 'hands').find(({ phase }) => phase === 'acupressure');

    expect(firstPress && getString(firstPress.instructionKey)).toMatch(/Wipe|擦净|指をふいて/);
  });

  it('name each pressed point as the acupoint list does', () => {
    for (const { acupointId, titleKey } of STEPS) {
      if (acupointId === null) continue;
      expect(getString(titleKey)).toContain(getString(getAcupoint(acupointId).nameKey));
    }
  });
});

describe('spoken titles', () => {
  it('give Japanese point names in katakana', () => {
    const getString = createStringLookup('ja');

    for (const { acupointId, spokenTitleKey } of STEPS) {
      if (acupointId === null) continue;
      const expectedName = convertToKatakana(getAcupoint(acupointId).names.kana);
      expect(getString(spokenTitleKey)).toBe(`${expectedName}を押す`);
    }
  });

  it('contain no polyphonic or rare character of a Chinese point name', () => {
    const getString = createStringLookup('zh');
    const titles = STEPS.map((step) => getString(step.spokenTitleKey));

    expect(titles.filter((title) => /[攒浆地髎]/.test(title))).toEqual([]);
  });
});
