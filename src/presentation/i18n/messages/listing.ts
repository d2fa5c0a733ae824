export const listing = { sk: {}, en: {} };
