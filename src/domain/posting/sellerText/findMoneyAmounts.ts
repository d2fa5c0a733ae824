import { detectCategory } from '../../vocabulary/detectCategory';
import { findMatches, type Span } from '../../wording/findMatches';
import type { Reader } from '../../wording/phraseReader';
import {
  hasAmbiguousGrouping,
  isModelEndingInE,
  readAmount,
  type Amount,
} from '../../wording/readAmount';
import { readTown } from '../../wording/readTown';
import { readMeasureLabel } from '../../wording/tables/units';
import {
  getTokenText,
  isAlphanumeric,
  isAttached,
  joinTokens,
} from '../../wording/tokenize';
import { readPriceTail } from './priceCues';
import type { Clause } from './splitClauses';

export interface SellerAmount extends Amount {
  /** True for a range, and for "Golf 7 900 €", which has two readings. */
  isUnclear: boolean;
}

const MAX_ITEM_COUNT = 4;

/** A number after one of these words is money even without a currency. */
const PRICE_LABELS = [
  'za',
  'zan',
  'neho',
  'nu',
  'cena',
  'cenu',
  'chcem',
  'pytam',
  'price',
  'asking',
];
const PRICE_INTRODUCERS = [
  ...PRICE_LABELS,
  ...'je stoji stoja spolu teraz len iba pevna dohodou na for'.split(' '),
];

/** Returns the word or number before `index`, past any symbols. */
export const getPreviousWord = (clause: Clause, index: number): string =>
  clause.slice(0, index).filter(isAlphanumeric).pop()?.text ?? '';

/** Decides whether "13 400" at `index` is one number or a model and a price. */
const countNumbers = (
  clause: Clause,
  index: number,
): 'one' | 'two' | 'unknown' => {
  if (!hasAmbiguousGrouping(clause, index)) {
    return 'one';
  }
  const previousWord = getPreviousWord(clause, index);
  if (
    !/^[a-z]/.test(previousWord) ||
    PRICE_INTRODUCERS.includes(previousWord)
  ) {
    return 'one';
  }
  if (
    readMeasureLabel(clause, index - 1) ??
    readMeasureLabel(clause, index - 2)
  ) {
    return readAmount(clause, index)?.unit === 'euro' ? 'two' : 'one';
  }
  // Only vehicles and real estate cost 10 000 € or more.
  const category = detectCategory(joinTokens(clause.slice(0, index)));
  const isInexpensive =
    category !== null && category !== 'autoMoto' && category !== 'realEstate';
  return isInexpensive && getTokenText(clause, index).length > 1
    ? 'two'
    : 'unknown';
};

/** Reads the end of "100-150 €"; "iPhone 13 - 400 €" is a model and a price. */
const readRangeEnd = (clause: Clause, first: Amount): Amount | null => {
  const hasSeparator = ['-', 'az'].includes(
    getTokenText(clause, first.endIndex),
  );
  const second =
    hasSeparator && (first.unit ?? 'euro') === 'euro'
      ? readAmount(clause, first.endIndex + 1)
      : null;
  if (!second) {
    return null;
  }
  const isSimilarAmount =
    first.value < second.value && first.value * 2 >= second.value;
  return isAttached(clause, first.endIndex) || isSimilarAmount ? second : null;
};

const readSellerAmount: Reader<SellerAmount> = (clause, index) => {
  const first = readAmount(clause, index);
  const numberCount = countNumbers(clause, index);
  if (!first || numberCount === 'two') {
    return null;
  }
  const rangeEnd = readRangeEnd(clause, first);
  const amount = rangeEnd ?? first;
  const isBound = ['od', 'do', 'from'].includes(
    getTokenText(clause, index - 1),
  );
  // "30 eur/ks"
  const isPerUnit =
    getTokenText(clause, amount.endIndex) === '/' &&
    clause[amount.endIndex + 1]?.kind === 'word';
  return {
    value: {
      ...amount,
      isUnclear: rangeEnd !== null || isBound || numberCount === 'unknown',
    },
    endIndex: amount.endIndex + (isPerUnit ? 2 : 0),
  };
};

const isMoney = (
  clause: Clause,
  { value: amount, startIndex, endIndex }: Span<SellerAmount>,
): boolean => {
  const previousWord = getPreviousWord(clause, startIndex);
  const isIntroduced = PRICE_INTRODUCERS.includes(previousWord);
  if (amount.unit === 'euro') {
    return (
      isIntroduced ||
      previousWord === '' ||
      !isModelEndingInE(clause, startIndex, amount)
    );
  }
  const isLabelled =
    PRICE_LABELS.includes(previousWord) ||
    (isIntroduced &&
      clause.slice(0, startIndex).some(token => token.text === 'cena'));
  const isPhoneNumber =
    /^0\d/.test(getTokenText(clause, startIndex)) ||
    getTokenText(clause, startIndex - 1) === '+';
  const endsPhrase =
    !isAlphanumeric(clause[endIndex]) ||
    readPriceTail(clause, endIndex) !== null ||
    readTown(clause, endIndex) !== null;
  // "30 € za dva"
  const isCount = previousWord === 'za' && amount.value <= MAX_ITEM_COUNT;
  return (
    amount.unit === null &&
    isLabelled &&
    endsPhrase &&
    !isPhoneNumber &&
    !isCount
  );
};

/** Returns the amounts in `clause` that are sums in euros. */
export const findMoneyAmounts = (clause: Clause): Span<SellerAmount>[] =>
  findMatches(clause, readSellerAmount).filter(span => isMoney(clause, span));
