import type { Translations } from '@/i18n/translations';

export const steps: Translations['steps'] = {};
