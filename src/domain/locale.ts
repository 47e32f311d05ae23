export const LOCALES = ['en', 'zh', 'ja'] as const;
export type Locale = (typeof LOCALES)[number];

/** Returns the locale for a BCP 47 tag such as `zh-Hant-TW`; other languages fall back to `en`. */
export function resolveLocale(languageTag: string): Locale {
  const [languageCode] = languageTag.toLowerCase().split('-');
  return LOCALES.find((locale) => locale === languageCode) ?? 'en';
}
