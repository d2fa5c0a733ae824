import { isKnownWord } from '../suggestions/isKnownWord';
import { suggestCompletions } from '../suggestions/suggestCompletions';
import { createQuery, resolveQuery } from './searchQuery';

/** "do 3" may become "do 300", and "do 1 " may become "do 1 500". */
const TRAILING_NUMBER = /\d[\s.,]?$/;

const getSearchText = (raw: string): string =>
  resolveQuery(createQuery(raw)).text;

/** Returns an empty string when `raw` ends with whitespace. */
const getLastWord = (raw: string): string => raw.split(/\s/).pop() ?? '';

const hasCompletion = (raw: string): boolean =>
  suggestCompletions(raw, 1).length > 0;

/** Returns whether the next keystroke may still extend the last word or number. */
export const isInputIncomplete = (raw: string): boolean => {
  const lastWord = getLastWord(raw);
  const isPartialSearchWord =
    getSearchText(raw).endsWith(lastWord) &&
    (!isKnownWord(lastWord) || hasCompletion(lastWord));
  return TRAILING_NUMBER.test(raw) || isPartialSearchWord || hasCompletion(raw);
};

/**
 * Returns the search text to preview for incomplete input without results: its
 * best completion, else the words before the last. Null when there is none.
 */
export const getPreviewText = (raw: string): string | null => {
  const [completion] = suggestCompletions(raw, 1);
  const leadingWords = raw.slice(0, raw.length - getLastWord(raw).length);
  const previewText = getSearchText(completion ?? leadingWords);
  return previewText === '' || previewText === getSearchText(raw)
    ? null
    : previewText;
};
