import type { Translations } from '@/i18n/translations';

export const profile: Translations['profile'] = {};
