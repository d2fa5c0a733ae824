export const charity = { sk: {}, en: {} };
