import { splitContentWords } from '../matching/splitContentWords';
import { stem } from '../matching/stem';
import { getLexicon } from './lexicon';

/**
 * Returns whether `word`, as typed, is made of vocabulary words in any form,
 * stop words and numbers: "Kočíka" and "iphone13" are, "bicy" is not.
 */
export const isKnownWord = (word: string): boolean =>
  splitContentWords(word).every(
    part => /^\d/.test(part) || getLexicon().stems.has(stem(part)),
  );
