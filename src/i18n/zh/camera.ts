import type { Translations } from '@/i18n/translations';

export const camera: Translations['camera'] = {};
