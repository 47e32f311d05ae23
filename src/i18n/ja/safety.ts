import type { Translations } from '@/i18n/translations';

export const safety: Translations['safety'] = {};
