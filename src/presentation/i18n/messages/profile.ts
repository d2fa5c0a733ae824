export const profile = { sk: {}, en: {} };
