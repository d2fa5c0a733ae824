import { detectCategory } from '../../vocabulary/detectCategory';
import type { Reader } from '../../wording/phraseReader';
import { readCondition } from '../../wording/readCondition';
import { readTown, skipPlacePrefixes } from '../../wording/readTown';
import {
  getTokenText,
  joinTokens,
  type Match,
  type Token,
} from '../../wording/tokenize';
import { isStartOfLargeTown } from '../../wording/townNameIndex';
import { IGNORED, type Meaning } from './meaning';
import {
  readCategoryName,
  readFillerPhrase,
  readFreePhrase,
  readProductName,
} from './queryWords';
import { readNumericFilter } from './readNumericFilter';

export const OPENING_QUOTE = '„';
export const CLOSING_QUOTE = '“';

const ALTERNATIVE_WORDS = ['alebo', 'aj', 'ci', 'nebo', 'or', '/'];
const PREPOSITIONS = ['na', 'pre', 'k', 'o', 'do', 'pod', 'so', 'for'];

/** "farba na nábytok" and "auto s novou STK" describe something else. */
const followsPreposition = (tokens: Token[], index: number): boolean => {
  const previousWord = getTokenText(tokens, index - 1);
  // "s" is also a size, so the instrumental ending decides.
  return (
    PREPOSITIONS.includes(previousWord) ||
    (previousWord === 's' && /(?:ou|ym)$/.test(getTokenText(tokens, index)))
  );
};

const mapMatch = <Value>(
  match: Match<Value> | null,
  getMeaning: (value: Value) => Meaning,
): Match<Meaning> | null =>
  match && { value: getMeaning(match.value), endIndex: match.endIndex };

const readQuotedText: Reader<Meaning> = (tokens, index) => {
  if (getTokenText(tokens, index) !== OPENING_QUOTE) {
    return null;
  }
  const closingIndex = tokens.findIndex(
    (token, tokenIndex) => tokenIndex > index && token.text === CLOSING_QUOTE,
  );
  return closingIndex === -1
    ? null
    : { value: 'quotedText', endIndex: closingIndex + 1 };
};

const readConditionFilter: Reader<Meaning> = (tokens, index) => {
  if (followsPreposition(tokens, index)) {
    return null;
  }
  const match = readCondition(tokens, index);
  if (
    match &&
    ALTERNATIVE_WORDS.includes(getTokenText(tokens, match.endIndex))
  ) {
    const alternative = readCondition(tokens, match.endIndex + 1);
    if (alternative && alternative.value !== match.value) {
      return { value: IGNORED, endIndex: alternative.endIndex };
    }
  }
  return mapMatch(match, condition => (condition ? { condition } : 'text'));
};

const readCategoryFilter: Reader<Meaning> = (tokens, index) => {
  // "Range Rover Sport"
  const isModelName =
    tokens[index]?.raw.toLowerCase() === 'sport' &&
    index > 0 &&
    !readFillerPhrase(tokens, index - 1);
  // "detské oblečenie" and "moto oblečenie" are not listed under fashion.
  const isOtherClothing =
    getTokenText(tokens, index).startsWith('oblecen') &&
    detectCategory(joinTokens(tokens)) !== 'fashion';
  return isModelName || isOtherClothing || followsPreposition(tokens, index)
    ? null
    : mapMatch(readCategoryName(tokens, index), category => ({ category }));
};

/** Ignores the end of "bicykel pri Žil" until the town is typed in full. */
const readHalfTypedTown: Reader<Meaning> = (tokens, index) => {
  const nameIndex = skipPlacePrefixes(tokens, index);
  return nameIndex > index && isStartOfLargeTown(tokens.slice(nameIndex))
    ? { value: IGNORED, endIndex: tokens.length }
    : null;
};

/** In order of precedence: "Nové Zámky" is a town before it is a condition. */
const READERS: Reader<Meaning>[] = [
  readQuotedText,
  (tokens, index) => mapMatch(readProductName(tokens, index), () => 'text'),
  (tokens, index) => mapMatch(readTown(tokens, index), town => ({ town })),
  (tokens, index) =>
    mapMatch(readFreePhrase(tokens, index), () => ({ freeOnly: true })),
  readNumericFilter,
  readConditionFilter,
  readCategoryFilter,
  readHalfTypedTown,
  (tokens, index) => mapMatch(readFillerPhrase(tokens, index), () => IGNORED),
];

export const readMeaning: Reader<Meaning> = (tokens, index) => {
  for (const read of READERS) {
    const match = read(tokens, index);
    if (match) {
      return match;
    }
  }
  return null;
};
