export const acupointTexts = {};
