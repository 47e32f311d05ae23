import type { Translations } from '@/i18n/translations';

export const acupoints: Translations['acupoints'] = {};
