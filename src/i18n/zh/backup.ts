import type { Translations } from '@/i18n/translations';

export const backup: Translations['backup'] = {};
