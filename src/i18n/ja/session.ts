import type { Translations } from '@/i18n/translations';

export const session: Translations['session'] = {};
