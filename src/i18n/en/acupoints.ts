export const acupoints = {};
