/** The sections of each legal document in reading order. Each key has a `title` and a `body`. */
export const LEGAL_SECTION_KEYS = {
  disclaimer: [
    'legal.disclaimer.sections.scope',
    'legal.disclaimer.sections.askFirst',
    'legal.disclaimer.sections.skip',
    'legal.disclaimer.sections.pressure',
    'legal.disclaimer.sections.stop',
    'legal.disclaimer.sections.accuracy',
  ],
  privacy: [
    'legal.privacy.sections.camera',
    'legal.privacy.sections.localData',
    'legal.privacy.sections.purchases',
    'legal.privacy.sections.serverData',
    'legal.privacy.sections.diagnostics',
    'legal.privacy.sections.speech',
    'legal.privacy.sections.backup',
    'legal.privacy.sections.choices',
  ],
  terms: [
    'legal.terms.sections.license',
    'legal.terms.sections.plans',
    'legal.terms.sections.renewal',
    'legal.terms.sections.cancellation',
    'legal.terms.sections.earlierPurchases',
    'legal.terms.sections.restoring',
    'legal.terms.sections.liability',
    'legal.terms.sections.contact',
  ],
} as const;
