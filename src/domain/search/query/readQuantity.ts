import { readAmount, type Amount } from '../../wording/readAmount';
import { createPhraseReader } from '../../wording/phraseReader';
import { readMeasureLabel } from '../../wording/tables/units';
import {
  getTokenText,
  isAttached,
  skipSymbols,
  type Match,
  type Token,
} from '../../wording/tokenize';
import { readBoundWord } from './queryWords';

export type Qualifier =
  | 'min'
  | 'max'
  | 'between'
  | 'price'
  | 'approximately'
  | 'radius'
  | 'year'
  | 'measure';

/** An amount or a range with the words around it, before it has a meaning. */
export interface Quantity {
  qualifiers: Qualifier[];
  amountIndex: number;
  first: Amount;
  /** The end of a range. */
  second: Amount | null;
  endIndex: number;
}

const FIRST_MODEL_YEAR = 1930;
const LAST_MODEL_YEAR = 2039;

const readTrailingBound = createPhraseReader({
  min: 'a viac|vyssie|vice|vys|novs*, vyssie, and up|more|above, or more|newer',
  max: 'a menej|nizsie|mene, or less, max|maximalne|najviac',
});

export const isInYearRange = (amount: Amount): boolean =>
  amount.unit === null &&
  amount.multiplier === 1 &&
  amount.value >= FIRST_MODEL_YEAR &&
  amount.value <= LAST_MODEL_YEAR;

const readQualifiers = (tokens: Token[], index: number): Match<Qualifier[]> => {
  const qualifiers: Qualifier[] = [];
  let endIndex = index;
  let match =
    readBoundWord(tokens, endIndex) ?? readMeasureLabel(tokens, endIndex);
  while (match) {
    qualifiers.push(match.value);
    endIndex = skipSymbols(tokens, match.endIndex, ['.', ':']);
    match =
      readBoundWord(tokens, endIndex) ?? readMeasureLabel(tokens, endIndex);
  }
  return { value: qualifiers, endIndex };
};

const isRangeSeparator = (
  word: string,
  qualifiers: Qualifier[],
  first: Amount,
): boolean => {
  if (['-', 'az', 'to'].includes(word)) {
    return true;
  }
  if (['a', 'and'].includes(word)) {
    return qualifiers.includes('between');
  }
  // "fiat 500 do 5000" is a model and a ceiling.
  return (
    ['do', 'po'].includes(word) &&
    (qualifiers.includes('min') || first.unit === 'euro')
  );
};

/** False for "od 50 m2 do 900 €" and "od 2015 do 9000". */
const haveSameDimension = (
  first: Amount,
  second: Amount,
  qualifiers: Qualifier[],
): boolean => {
  if (first.unit !== null) {
    return first.unit === (second.unit ?? 'euro');
  }
  if (
    qualifiers.includes('year') ||
    (isInYearRange(first) && first.value % 100 !== 0)
  ) {
    return isInYearRange(second) && second.value >= first.value;
  }
  return !qualifiers.includes('measure') || second.unit !== 'euro';
};

const readRangeEnd = (
  tokens: Token[],
  qualifiers: Qualifier[],
  first: Amount,
): Amount | null => {
  const second = isRangeSeparator(
    getTokenText(tokens, first.endIndex),
    qualifiers,
    first,
  )
    ? readAmount(tokens, first.endIndex + 1)
    : null;
  return second && haveSameDimension(first, second, qualifiers) ? second : null;
};

/** True for the sign of "500€+". */
const isPlusSuffix = (tokens: Token[], index: number): boolean =>
  getTokenText(tokens, index) === '+' &&
  isAttached(tokens, index) &&
  !isAttached(tokens, index + 1);

export const readQuantity = (
  tokens: Token[],
  index: number,
): Quantity | null => {
  const { value: qualifiers, endIndex: amountIndex } = readQualifiers(
    tokens,
    index,
  );
  const first = readAmount(tokens, amountIndex);
  if (!first) {
    return null;
  }
  const second = readRangeEnd(tokens, qualifiers, first);
  const { endIndex, unit } = second ?? first;
  const quantity = { qualifiers, amountIndex, first, second, endIndex };
  const trailingBound =
    unit === 'euro' && qualifiers.length === 0 && isPlusSuffix(tokens, endIndex)
      ? { value: 'min' as const, endIndex: endIndex + 1 }
      : readTrailingBound(tokens, endIndex);
  // "300 € max" is a ceiling; in "iphone 13 max 400" the word belongs to 400.
  const isOwnBound =
    trailingBound !== null &&
    (unit !== null ||
      qualifiers.length > 0 ||
      trailingBound.endIndex > endIndex + 1) &&
    !readAmount(tokens, readQualifiers(tokens, endIndex).endIndex);
  return isOwnBound
    ? {
        ...quantity,
        qualifiers: [...qualifiers, trailingBound.value],
        endIndex: trailingBound.endIndex,
      }
    : quantity;
};
