import { legal } from '@/i18n/en/legal';

import { LEGAL_SECTION_KEYS } from './legalSections';

it.each(['disclaimer', 'privacy', 'terms'] as const)('lists every section of %s', (documentId) => {
  const expectedKeys = Object.keys(legal[documentId].sections).map(
    (sectionId) => `legal.${documentId}.sections.${sectionId}`,
  );
  expect(LEGAL_SECTION_KEYS[documentId]).toEqual(expectedKeys);
});
