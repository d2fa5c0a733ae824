export const moderation = { sk: {}, en: {} };
