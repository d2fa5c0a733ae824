export const posting = { sk: {}, en: {} };
