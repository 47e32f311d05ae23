import { createTranslator } from './translator';

describe('formatDate', () => {
  it.each([
    ['en', 'Jan 8, 2027'],
    ['zh', '2027年1月8日'],
    ['ja', '2027年1月8日'],
  ] as const)('formats a date in %s', (locale, expectedText) => {
    expect(createTranslator(locale).formatDate('2027-01-08', 'date')).toBe(expectedText);
  });
});

describe('t', () => {
  it.each([
    [1, '1 step'],
    [8, '8 steps'],
  ])('selects the English plural form for count %d', (count, expectedText) => {
    expect(createTranslator('en').t('routines.stepCount', { count })).toBe(expectedText);
  });
});
