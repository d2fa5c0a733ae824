import { TOWN_CODES } from '../places/townAliases';
import {
  ACCENTED_HOMOGRAPHS,
  AMBIGUOUS_NAMES,
  COMMON_WORD_NAMES,
  DISTINCTIVE_CODES,
  readPlacePrefix,
  readPlaceSuffix,
  UPPER_CASE_CODES,
  WORDS_AFTER_NAMESAKES,
  WORDS_BEFORE_NAMESAKES,
} from './tables/placeWords';
import { readUnitWord } from './tables/units';
import {
  getTokenText,
  isAbbreviation,
  isCapitalized,
  isInsideCompound,
  skipSymbols,
  type Match,
  type Token,
} from './tokenize';
import { matchTownName } from './townNameIndex';

const TOWNS_BY_CODE = new Map(Object.entries(TOWN_CODES));

/** Returns the index after "v okolí", "okr." or "odber:". */
export const skipPlacePrefixes = (tokens: Token[], index: number): number => {
  // "od" names a place only after a distance: "10 km od Nitry", not "od Martina".
  const followsDistance =
    ['od', 'of'].includes(getTokenText(tokens, index)) &&
    readUnitWord(tokens, index - 1)?.value === 'kilometer';
  let endIndex = followsDistance ? index + 1 : index;
  let prefix = readPlacePrefix(tokens, endIndex);
  while (prefix) {
    endIndex = skipSymbols(tokens, prefix.endIndex, ['.', ':']);
    prefix = readPlacePrefix(tokens, endIndex);
  }
  return endIndex;
};

const readTownCode = (
  tokens: Token[],
  index: number,
  hasPrefix: boolean,
): Match<string> | null => {
  const code = getTokenText(tokens, index);
  const name = TOWNS_BY_CODE.get(code);
  const isTown =
    hasPrefix ||
    DISTINCTIVE_CODES.has(code) ||
    (UPPER_CASE_CODES.has(code) && isAbbreviation(tokens, index));
  return name !== undefined && isTown
    ? { value: name, endIndex: index + 1 }
    : null;
};

const readTownName = (
  tokens: Token[],
  index: number,
  hasPrefix: boolean,
): Match<string> | null => {
  const match = matchTownName(tokens, index);
  const typedWord = tokens[index]?.raw.normalize('NFC').toLowerCase() ?? '';
  if (
    !match ||
    ACCENTED_HOMOGRAPHS.has(typedWord) ||
    (!hasPrefix && !match.isNominative)
  ) {
    return null;
  }
  const isProperNoun =
    index > 0 &&
    isCapitalized(tokens[index]) &&
    tokens[index]?.raw !== typedWord.toUpperCase();
  if (COMMON_WORD_NAMES.has(match.matchedName)) {
    return hasPrefix && isProperNoun ? match : null;
  }
  if (AMBIGUOUS_NAMES.has(match.matchedName)) {
    return hasPrefix || isProperNoun ? match : null;
  }
  return match;
};

/** Returns the index after the borough of "Košice-Juh". */
const skipBorough = (tokens: Token[], index: number): number => {
  const hasBorough =
    getTokenText(tokens, index) === '-' &&
    isInsideCompound(tokens, index) &&
    tokens[index + 1]?.kind === 'word';
  return hasBorough
    ? (matchTownName(tokens, index + 1)?.endIndex ?? index + 2)
    : index;
};

const readTownAt = (
  tokens: Token[],
  index: number,
  hasPrefix: boolean,
): Match<string> | null =>
  readTownName(tokens, index, hasPrefix) ??
  readTownCode(tokens, index, hasPrefix);

/** Reads "Nitra", "pri Košiciach" or "BA a okolie" as the official name. */
export const readTown = (
  tokens: Token[],
  index: number,
): Match<string> | null => {
  const nameIndex = skipPlacePrefixes(tokens, index);
  const canStandAlone = !WORDS_BEFORE_NAMESAKES.has(
    getTokenText(tokens, index - 1),
  );
  const town =
    (canStandAlone ? readTownAt(tokens, index, false) : null) ??
    (nameIndex > index ? readTownAt(tokens, nameIndex, true) : null);
  if (!town || WORDS_AFTER_NAMESAKES.has(getTokenText(tokens, town.endIndex))) {
    return null;
  }
  const endIndex = skipBorough(tokens, town.endIndex);
  return {
    value: town.value,
    endIndex: readPlaceSuffix(tokens, endIndex)?.endIndex ?? endIndex,
  };
};
