export const assistant = { sk: {}, en: {} };
