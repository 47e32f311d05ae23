import type { Translations } from '@/i18n/translations';

export const legal: Translations['legal'] = {};
