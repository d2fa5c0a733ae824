export const favorites = { sk: {}, en: {} };
