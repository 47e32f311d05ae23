import type { Translations } from '@/i18n/translations';

export const acupointTexts: Translations['acupointTexts'] = {};
