import dayjs, { type ConfigType } from 'dayjs';
import 'dayjs/locale/ja';
import 'dayjs/locale/zh-cn';
import { I18n } from 'i18n-js';

import type { Locale } from '@/domain/locale';

import { en } from './en';
import { ja } from './ja';
import type { TranslationKey, Translations } from './translations';
import { zh } from './zh';

export type Translate = (key: TranslationKey, values?: Record<string, string | number>) => string;

export interface Translator {
  readonly locale: Locale;
  t: Translate;
  /** Formats a Date, an ISO timestamp or a YYYY-MM-DD date in the device's time zone. */
  formatDate: (date: ConfigType, format: keyof Translations['common']['dateFormats']) => string;
}

/** BCP 47 tags. */
export const LANGUAGE_TAGS: Record<Locale, string> = { en: 'en', zh: 'zh-CN', ja: 'ja' };

export function createTranslator(locale: Locale): Translator {
  const i18n = new I18n({ en, zh, ja }, { locale, defaultLocale: 'en', enableFallback: true });
  const t: Translate = (key, values) => i18n.t(key, values);

  return {
    locale,
    t,
    formatDate: (date, format) =>
      dayjs(date)
        .locale(LANGUAGE_TAGS[locale])
        .format(t(`common.dateFormats.${format}`)),
  };
}
