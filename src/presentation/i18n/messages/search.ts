export const search = { sk: {}, en: {} };
