import type { Translations } from '@/i18n/translations';

export const common: Translations['common'] = {};
