import type { Translations } from '@/i18n/translations';

export const reminder: Translations['reminder'] = {};
