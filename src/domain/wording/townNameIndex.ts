import { getBundledTowns } from '../places/bundledTowns';
import { TOWN_NICKNAMES } from '../places/townAliases';
import { foldText } from '../text/foldText';
import { isOneEditApart } from '../text/isOneEditApart';
import { declineTownName, type WordForms } from './declineTownName';
import { getTokenText, skipSymbols, type Match, type Token } from './tokenize';

interface TownPattern {
  name: string;
  words: WordForms[];
  /** The words that never decline: ["nad", "vahom"]. */
  qualifier: string[];
}

export interface TownNameMatch extends Match<string> {
  isNominative: boolean;
  /** The folded nominative of the words that matched: "banska bystrica". */
  matchedName: string;
}

const QUALIFIER_START = / (?=(?:nad|pod|pri|na) )/;
const WORD_SEPARATORS = ['.', '-', '/'];
const MAX_ABBREVIATION_LENGTH = 5;
const LARGE_TOWN_COUNT = 60;
const REGIONAL_CAPITAL_COUNT = 8;
/** A shorter word is too often one edit from a town: "trave", "Trnave". */
const MIN_MISTYPED_LENGTH = 7;

const createPattern = (spelling: string, name: string): TownPattern => {
  const [head = '', qualifier] = spelling.split(QUALIFIER_START);
  return {
    name,
    words: declineTownName(head.split(/[ -]/)),
    qualifier: qualifier ? foldText(qualifier).split(' ') : [],
  };
};

/** "B. Bystrica" and "Lipt. Mikuláš" shorten any word but the last. */
const getAbbreviations = (word: WordForms): string[] =>
  Array.from({ length: MAX_ABBREVIATION_LENGTH }, (_, index) =>
    word.nominative.slice(0, index + 1),
  );

const getFirstWordKeys = ({ words }: TownPattern): string[] =>
  words
    .slice(0, 1)
    .flatMap(word => [
      word.nominative,
      ...word.declinedForms,
      ...(words.length > 1 ? getAbbreviations(word) : []),
    ]);

const buildPatternIndex = (): Map<string, TownPattern[]> => {
  const patterns = [
    ...getBundledTowns().map(({ name }) => createPattern(name, name)),
    ...Object.entries(TOWN_NICKNAMES).map(([nickname, name]) =>
      createPattern(nickname, name),
    ),
  ];
  const patternIndex = new Map<string, TownPattern[]>();
  for (const pattern of patterns) {
    for (const key of new Set(getFirstWordKeys(pattern))) {
      patternIndex.set(key, [...(patternIndex.get(key) ?? []), pattern]);
    }
  }
  return patternIndex;
};

/** Returns the index after "nad Váhom", "n. Váhom" or "n/V", or null. */
const findQualifierEnd = (
  tokens: Token[],
  index: number,
  qualifier: string[],
): number | null => {
  let endIndex = index;
  for (const word of qualifier) {
    const wordIndex = skipSymbols(tokens, endIndex, WORD_SEPARATORS);
    if (![word, word.charAt(0)].includes(getTokenText(tokens, wordIndex))) {
      return null;
    }
    endIndex = wordIndex + 1;
  }
  return endIndex;
};

const matchPattern = (
  tokens: Token[],
  index: number,
  pattern: TownPattern,
): TownNameMatch | null => {
  let endIndex = index;
  let isNominative = true;
  for (const word of pattern.words) {
    const wordIndex = skipSymbols(tokens, endIndex, WORD_SEPARATORS);
    const text = getTokenText(tokens, wordIndex);
    const isAbbreviated =
      word !== pattern.words[pattern.words.length - 1] &&
      getTokenText(tokens, wordIndex + 1) === '.' &&
      getAbbreviations(word).includes(text);
    if (text !== word.nominative && !isAbbreviated) {
      if (!word.declinedForms.includes(text)) {
        return null;
      }
      isNominative = false;
    }
    endIndex = wordIndex + 1;
  }
  const qualifierEnd = findQualifierEnd(tokens, endIndex, pattern.qualifier);
  return {
    value: pattern.name,
    endIndex: qualifierEnd ?? endIndex,
    isNominative,
    matchedName: [
      ...pattern.words.map(word => word.nominative),
      ...(qualifierEnd === null ? [] : pattern.qualifier),
    ].join(' '),
  };
};

let patternsByFirstWord: Map<string, TownPattern[]> | undefined;

/**
 * Matches a town name in any grammatical case. The longest match wins, then a
 * nominative, then the largest town.
 */
export const matchTownName = (
  tokens: Token[],
  index: number,
): TownNameMatch | null => {
  patternsByFirstWord ??= buildPatternIndex();
  const patterns = patternsByFirstWord.get(getTokenText(tokens, index)) ?? [];
  let best: TownNameMatch | null = null;
  for (const match of patterns.flatMap(
    pattern => matchPattern(tokens, index, pattern) ?? [],
  )) {
    if (
      !best ||
      match.endIndex > best.endIndex ||
      (match.endIndex === best.endIndex &&
        match.isNominative &&
        !best.isNominative)
    ) {
      best = match;
    }
  }
  return best;
};

let largeTownPatterns: TownPattern[] | undefined;

const getLargeTownPatterns = (): TownPattern[] => {
  largeTownPatterns ??= getBundledTowns()
    .slice(0, LARGE_TOWN_COUNT)
    .map(({ name }) => createPattern(name, name));
  return largeTownPatterns;
};

/** Matches a one-word regional capital with one mistyped letter: "bratislve". */
export const matchMistypedCity = (
  tokens: Token[],
  index: number,
): TownNameMatch | null => {
  const text = getTokenText(tokens, index);
  if (text.length < MIN_MISTYPED_LENGTH) {
    return null;
  }
  const pattern = getLargeTownPatterns()
    .slice(0, REGIONAL_CAPITAL_COUNT)
    .find(({ words }) =>
      words.every(word =>
        word.declinedForms.some(form => isOneEditApart(form, text)),
      ),
    );
  return pattern
    ? {
        value: pattern.name,
        endIndex: index + 1,
        isNominative: false,
        matchedName: foldText(pattern.name),
      }
    : null;
};

/** True when `tokens` are the first letters of a large town, in any case. */
export const isStartOfLargeTown = (tokens: Token[]): boolean => {
  // A single letter may be a size: "tričko v M".
  return (
    getTokenText(tokens, 0).length > 1 &&
    getLargeTownPatterns().some(({ words }) =>
      tokens.every((token, index) =>
        words[index]?.declinedForms.some(form => form.startsWith(token.text)),
      ),
    )
  );
};
