import type { Translations } from '@/i18n/translations';

export const subscription: Translations['subscription'] = {};
