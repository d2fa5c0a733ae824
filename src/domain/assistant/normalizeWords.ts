import { foldText } from '../text/foldText';

/** Returns the words of `text` in lower-case ASCII, joined by single spaces, so that `\b` works. */
export const normalizeWords = (text: string): string =>
  foldText(text)
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
