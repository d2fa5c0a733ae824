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
import { matchMistypedCity, matchTownName } from './townNameIndex';

const MAX_PREFIX_TOKEN_COUNT = 6;
const TOWNS_BY_CODE = new Map(Object.entries(TOWN_CODES));

/** Returns the index after "v okolí", "okr." or "odber:". */
export const skipPlacePrefixes = (tokens: Token[], index: number): number => {
  // "od" names a place only after a distance: "10 km od Nitry", not "od Martina".
  const followsDistance =
    ['od', 'of'].includes(getTokenText(tokens, index)) &&
    readUnitWord(tokens, index - 1)?.value === 'kilometer';
  // Myjava is the one town that takes "na" instead of "v".
  const precedesMyjava =
    getTokenText(tokens, index) === 'na' &&
    getTokenText(tokens, index + 1) === 'myjave';
  let endIndex = followsDistance || precedesMyjava ? index + 1 : index;
  let prefix = readPlacePrefix(tokens, endIndex);
  while (prefix && endIndex - index < MAX_PREFIX_TOKEN_COUNT) {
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
  const match =
    matchTownName(tokens, index) ??
    (hasPrefix ? matchMistypedCity(tokens, index) : null);
  const typedWord = tokens[index]?.raw.normalize('NFC').toLowerCase() ?? '';
  if (
    !match ||
    (match.endIndex === index + 1 && ACCENTED_HOMOGRAPHS.has(typedWord)) ||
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
    const hasOfficialDiacritics =
      typedWord === match.value.toLowerCase() &&
      typedWord !== match.matchedName;
    return hasPrefix || isProperNoun || hasOfficialDiacritics ? match : null;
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

/** Returns the index after the second town of "v Prešove alebo Košiciach". */
const skipAlternativeTown = (tokens: Token[], index: number): number => {
  const alternative =
    getTokenText(tokens, index) === 'alebo'
      ? readTownAt(tokens, index + 1, true)
      : null;
  return alternative?.endIndex ?? index;
};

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
  const endIndex = skipAlternativeTown(
    tokens,
    skipBorough(tokens, town.endIndex),
  );
  return {
    value: town.value,
    endIndex: readPlaceSuffix(tokens, endIndex)?.endIndex ?? endIndex,
  };
};
