import { parseDecimal } from './parseDecimal';
import { readNumberWords } from './readNumberWords';
import {
  readMeasureLabel,
  readMultiplierWord,
  readUnitWord,
  type Unit,
} from './tables/units';
import {
  getTokenText,
  isAttached,
  isLineStart,
  skipSymbols,
  type Match,
  type Token,
} from './tokenize';

export interface Amount extends Match<number> {
  unit: Unit | null;
  /** 1000 for "5 tis"; `value` already includes it. */
  multiplier: number;
  /** The index of the unit, or `endIndex` when no unit follows the number. */
  unitIndex: number;
}

const MULTIPLIERS = { hundred: 100, thousand: 1000, million: 1_000_000 };
const FIRST_GROUP = /^[1-9]\d{0,2}$/;
const THOUSANDS_GROUP = /^\d{3}(?:[.,]\d{1,2})?$/;

const isThousandsGroup = (tokens: Token[], index: number): boolean => {
  const digits = getTokenText(tokens, index);
  if (!THOUSANDS_GROUP.test(digits) || isLineStart(tokens, index)) {
    return false;
  }
  // "do 400 256 GB" holds two numbers, "1 200 m2" holds one.
  const unit = readUnitWord(tokens, index + 1)?.value;
  return (
    unit !== 'measure' ||
    digits.startsWith('0') ||
    getTokenText(tokens, index - 1).length === 1
  );
};

const readDigits = (tokens: Token[], index: number): Match<number> | null => {
  let digits = getTokenText(tokens, index);
  let endIndex = index + 1;
  if (FIRST_GROUP.test(digits)) {
    while (isThousandsGroup(tokens, endIndex)) {
      digits += getTokenText(tokens, endIndex);
      endIndex += 1;
    }
  }
  const value = parseDecimal(digits);
  return value === null ? null : { value, endIndex };
};

const readMultiplier = (tokens: Token[], index: number): Match<number> => {
  const match = readMultiplierWord(tokens, index);
  const isPreposition =
    getTokenText(tokens, index) === 'k' &&
    !isAttached(tokens, index) &&
    tokens[index + 1]?.kind === 'word' &&
    !readUnitWord(tokens, index + 1);
  return match && !isPreposition
    ? { value: MULTIPLIERS[match.value], endIndex: match.endIndex }
    : { value: 1, endIndex: index };
};

/** Reads the ",-" of "60,-" and a currency after it. */
const readDashSuffix = (tokens: Token[], index: number): Match<Unit> | null => {
  const hasSuffix =
    [',', '.'].includes(getTokenText(tokens, index)) &&
    getTokenText(tokens, index + 1) === '-' &&
    isAttached(tokens, index + 1);
  if (!hasSuffix) {
    return null;
  }
  const endIndex = skipSymbols(tokens, index + 1, ['-']);
  return readUnitWord(tokens, endIndex) ?? { value: 'euro', endIndex };
};

const readUnit = (tokens: Token[], index: number): Match<Unit> | null => {
  const label = readMeasureLabel(tokens, index);
  // "do 5000 rok 2015"
  const labelsNextNumber =
    label !== null && tokens[label.endIndex]?.kind === 'number';
  // "do 900 e-bike"
  const startsNextWord =
    !isAttached(tokens, index) &&
    /^[a-z]$/.test(getTokenText(tokens, index)) &&
    getTokenText(tokens, index + 1) === '-' &&
    isAttached(tokens, index + 2) &&
    tokens[index + 2]?.kind === 'word';
  if (labelsNextNumber || startsNextWord || isLineStart(tokens, index)) {
    return null;
  }
  // Volts and amperes are units only when attached: "12V", but "do 12 v Nitre".
  if (
    isAttached(tokens, index) &&
    ['v', 'a'].includes(getTokenText(tokens, index))
  ) {
    return { value: 'measure', endIndex: index + 1 };
  }
  return readDashSuffix(tokens, index) ?? readUnitWord(tokens, index);
};

/** Reads a number with its multiplier and unit: "€500", "95 tis. €", "16 GB". */
export const readAmount = (tokens: Token[], index: number): Amount | null => {
  const hasEuroPrefix = ['€', 'eur'].includes(getTokenText(tokens, index));
  const numberIndex = hasEuroPrefix ? index + 1 : index;
  const number =
    tokens[numberIndex]?.kind === 'number'
      ? readDigits(tokens, numberIndex)
      : readNumberWords(tokens, numberIndex);
  if (!number) {
    return null;
  }
  const multiplier = readMultiplier(tokens, number.endIndex);
  const unit = readUnit(tokens, multiplier.endIndex);
  return {
    value: number.value * multiplier.value,
    multiplier: multiplier.value,
    unit: unit?.value ?? (hasEuroPrefix ? 'euro' : null),
    unitIndex: multiplier.endIndex,
    endIndex: unit?.endIndex ?? multiplier.endIndex,
  };
};

/** True for "13 400", which is one number or two; false for "13 000". */
export const hasAmbiguousGrouping = (tokens: Token[], index: number): boolean =>
  FIRST_GROUP.test(getTokenText(tokens, index)) &&
  isThousandsGroup(tokens, index + 1) &&
  !getTokenText(tokens, index + 1).startsWith('0');

const BRANDS_WITH_E_MODELS = new Set(
  'bmw mercedes benz glc gle fiat lexus hp deskjet laserjet officejet envy husqvarna'.split(
    ' ',
  ),
);
const MAX_IPHONE_GENERATION = 25;

/** True for "iPhone 16e" and "BMW 330e", which look like "50e" for 50 euros. */
export const isModelEndingInE = (
  tokens: Token[],
  index: number,
  { value, unitIndex }: Amount,
): boolean => {
  const previousWord = getTokenText(tokens, index - 1);
  const isUnlikelyPrice = value > 100 && ![0, 5, 9].includes(value % 10);
  return (
    getTokenText(tokens, unitIndex) === 'e' &&
    (isUnlikelyPrice ||
      BRANDS_WITH_E_MODELS.has(previousWord) ||
      (previousWord === 'iphone' && value <= MAX_IPHONE_GENERATION))
  );
};
