import { foldText } from '../../text/foldText';
import { STOP_WORDS } from './stopWords';

/** A run of letters, or a number with at most one decimal place ("1.6"). */
const WORD = /[a-z]+|\d+(?:[.,]\d(?!\d))?/g;

/** Words after which a lone letter names a model: "Galaxy S 21", "Audi A 4". */
const SERIES_NAMES = new Set(
  'audi core galaxy hyundai samsung volvo'.split(' '),
);

const isDigitAt = (text: string, index: number): boolean => {
  const character = text.charAt(index);
  return character >= '0' && character <= '9';
};

/**
 * Returns the folded words and numbers of `text` without stop words. A stop
 * word that touches a digit is part of a model name ("A4", "4K") and stays.
 */
export const splitContentWords = (text: string): string[] => {
  const folded = foldText(text).replace(/×/g, 'x').replace(/²/g, '2');
  const words: string[] = [];
  for (const { 0: word, index } of folded.matchAll(WORD)) {
    const endIndex = index + word.length;
    if (isDigitAt(folded, index)) {
      words.push(word.replace(',', '.'));
    } else if (
      !STOP_WORDS.has(word) ||
      isDigitAt(folded, index - 1) ||
      isDigitAt(folded, endIndex) ||
      (word.length === 1 &&
        isDigitAt(folded, endIndex + 1) &&
        SERIES_NAMES.has(words[words.length - 1] ?? ''))
    ) {
      words.push(word);
    }
  }
  return words;
};
