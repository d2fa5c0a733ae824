/**
 * Joins patterns over folded text. Each alternative matches from the start of a
 * word, so most of them are stems.
 */
export const matchAny = (...alternatives: RegExp[]): RegExp =>
  new RegExp(`\\b(?:${alternatives.map(({ source }) => source).join('|')})`);
