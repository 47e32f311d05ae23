import type { Translations } from '@/i18n/translations';

export const routines: Translations['routines'] = {};
