export const chat = { sk: {}, en: {} };
