import { foldText } from '../../text/foldText';
import { stem } from '../matching/stem';
import { parseQuery } from '../parseQuery';
import { isKnownWord } from './isKnownWord';
import { getLexicon } from './lexicon';

const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];
/** Digits and Latin letters, with precomposed or combining accents. */
const TYPED_WORD = /(?:[\da-zÀ-ž]|[\u0300-\u036f])+/gi;
/** Shorter words are one edit from too many others. */
const CORRECTABLE_WORD = /^[a-z]{4,24}$/;
/** The lexicon has no comparatives: "kratšou" is not "kraťasy". */
const COMPARATIVE = /[^aeiouy]s(?:i[aemu]?|ieho|ich|ej|o[mu])$/;
/** Valid words are often one edit from a shorter stem. */
const MIN_INFLECTED_STEM_LENGTH = 6;

/** Returns every string one insertion, deletion, replacement or swap away. */
const listSingleEdits = (word: string): string[] =>
  Array.from({ length: word.length + 1 }, (_, index) => {
    const head = word.slice(0, index);
    const tail = word.slice(index);
    return [
      head + tail.charAt(1) + tail.charAt(0) + tail.slice(2),
      head + tail.slice(1),
      ...ALPHABET.map(letter => head + letter + tail.slice(1)),
      ...ALPHABET.map(letter => head + letter + tail),
    ];
  }).flat();

const findCorrection = (word: string): string | undefined => {
  const { spellings, stems } = getLexicon();
  const edits = new Set(listSingleEdits(word));
  const [, spelling] =
    [...spellings].find(([folded]) => edits.has(folded)) ?? [];
  if (spelling) {
    return spelling;
  }
  // The lexicon spells base forms only, so an inflected word keeps its ending.
  const ending = word.slice(-2);
  return [...edits].find(
    edit =>
      edit.endsWith(ending) &&
      stem(edit).length >= MIN_INFLECTED_STEM_LENGTH &&
      stems.has(stem(edit)),
  );
};

/**
 * Returns `rawQuery` with each unknown word that is one edit from a known word
 * replaced, or null when there is none. Words that `parseQuery` reads as a
 * filter (a town, a price) stay as typed.
 */
export const suggestCorrection = (rawQuery: string): string | null => {
  const textWords = new Set(
    foldText(parseQuery(rawQuery).text).match(TYPED_WORD),
  );
  const correctedQuery = rawQuery.replace(TYPED_WORD, typedWord => {
    const word = foldText(typedWord);
    const isCandidate =
      textWords.has(word) &&
      CORRECTABLE_WORD.test(word) &&
      !COMPARATIVE.test(word) &&
      !isKnownWord(word);
    return isCandidate ? (findCorrection(word) ?? typedWord) : typedWord;
  });
  return correctedQuery === rawQuery ? null : correctedQuery;
};
