const COMPLETE_SENTENCES = /^.*[.!?](?=\s)/s;
const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

/** Shortens `text` to `maxLength`, at the end of a sentence if that keeps at least half. */
export const truncateText = (text: string, maxLength: number): string => {
  if (text.length <= maxLength) {
    return text;
  }
  const sentences = COMPLETE_SENTENCES.exec(text.slice(0, maxLength + 1))?.[0];
  if (sentences && sentences.length >= maxLength / 2) {
    return sentences;
  }
  const prefix = text
    .slice(0, maxLength - 1)
    .replace(TRAILING_HIGH_SURROGATE, '');
  return `${prefix}…`;
};
