export const notifications = { sk: {}, en: {} };
