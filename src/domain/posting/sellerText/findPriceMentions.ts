import { findMatches, findValues, type Span } from '../../wording/findMatches';
import type { Reader } from '../../wording/phraseReader';
import {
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
} from '../../wording/tokenize';
import { readOtherPriceSuffix, readPriceCue, readPriceTail } from './priceCues';
import type { Clause } from './splitClauses';

/**
 * - `final`: "teraz 80 €", "spolu 120 €"
 * - `stated`: "cena 80 €", "predám za 80 €"
 * - `bare`: "80 €"
 * - `unclear`: a range, or "Golf 7 900 €", which has two readings
 * - `other`: postage, the price once paid, the price of an accessory
 */
export type PriceRole = 'final' | 'stated' | 'bare' | 'unclear' | 'other';

export interface PriceMention {
  euros: number;
  role: PriceRole;
  startIndex: number;
}

type AmountSpan = Span<Amount & { isRange: boolean }>;

const WORDS_BEFORE_PRICE = [
  'za',
  'cena',
  'cenu',
  'je',
  'stoji',
  'stoja',
  'spolu',
  'teraz',
  'len',
  'iba',
  'chcem',
  'pytam',
  'for',
  'price',
  'asking',
];

const readAmountOrRange: Reader<AmountSpan['value']> = (tokens, index) => {
  const first = readAmount(tokens, index);
  if (!first) {
    return null;
  }
  const second = ['-', 'az'].includes(getTokenText(tokens, first.endIndex))
    ? readAmount(tokens, first.endIndex + 1)
    : null;
  // "iPhone 13 - 400 €" is a model and a price.
  const isRange =
    second !== null &&
    (first.unit ?? 'euro') === 'euro' &&
    (isAttached(tokens, first.endIndex) ||
      (first.value < second.value && first.value * 3 >= second.value));
  const amount = isRange ? second : first;
  // "30 eur/ks"
  const isPerUnit =
    getTokenText(tokens, amount.endIndex) === '/' &&
    tokens[amount.endIndex + 1]?.kind === 'word';
  return {
    value: { ...amount, isRange },
    endIndex: amount.endIndex + (isPerUnit ? 2 : 0),
  };
};

/** Returns the word or number before `index`, past any symbols. */
const getPreviousWord = (clause: Clause, index: number): string =>
  clause.slice(0, index).filter(isAlphanumeric).pop()?.text ?? '';

const isMoney = (
  clause: Clause,
  { value: amount, startIndex, endIndex }: AmountSpan,
): boolean => {
  const previousWord = getPreviousWord(clause, startIndex);
  const isAnnounced = WORDS_BEFORE_PRICE.includes(previousWord);
  if (amount.unit === 'euro') {
    return (
      isAnnounced ||
      previousWord === '' ||
      !isModelEndingInE(clause, startIndex, amount)
    );
  }
  const isPhoneNumber =
    /^0\d/.test(getTokenText(clause, startIndex)) ||
    getTokenText(clause, startIndex - 1) === '+';
  const endsPhrase =
    !isAlphanumeric(clause[endIndex]) ||
    readPriceTail(clause, endIndex) !== null ||
    readTown(clause, endIndex) !== null;
  const isPriceLabel =
    ['za', 'cena', 'cenu', 'price', 'asking'].includes(previousWord) ||
    (isAnnounced &&
      clause.slice(0, startIndex).some(token => token.text === 'cena'));
  return amount.unit === null && isPriceLabel && endsPhrase && !isPhoneNumber;
};

/** True for "Golf 7 900 €" and "veľ. 38 150 €": the first digits may be no part of the price. */
const hasAmbiguousGrouping = (
  clause: Clause,
  { startIndex }: AmountSpan,
  isTitleClause: boolean,
): boolean => {
  const hasSecondNumber = /^[1-9]/.test(getTokenText(clause, startIndex + 1));
  const previousWord = getPreviousWord(clause, startIndex);
  const followsName =
    isTitleClause &&
    isAlphanumeric(clause[startIndex - 1]) &&
    !WORDS_BEFORE_PRICE.includes(previousWord);
  const followsLabel =
    [1, 2].some(offset => readMeasureLabel(clause, startIndex - offset)) &&
    !/\d/.test(previousWord);
  return (
    clause[startIndex]?.kind === 'number' &&
    hasSecondNumber &&
    (followsName || followsLabel)
  );
};

/** Classifies an amount by the words between it and the previous amount. */
const getCueRole = (context: Clause, isTitleClause: boolean): PriceRole => {
  const cues = findValues(context, readPriceCue);
  const decisiveCue = cues
    .filter(cue => cue === 'offer' || cue === 'other')
    .pop();
  if (
    decisiveCue === 'other' ||
    ['+', 'plus'].includes(getTokenText(context, 0))
  ) {
    return 'other';
  }
  if (cues.includes('final')) {
    return 'final';
  }
  if (decisiveCue === 'offer' || cues.includes('label')) {
    return 'stated';
  }
  // "nová batéria za 60 €" prices something other than the item.
  const namesAnotherItem =
    !isTitleClause &&
    context.length > 1 &&
    getPreviousWord(context, context.length) === 'za';
  return namesAnotherItem ? 'other' : 'bare';
};

/** Returns the sums of money in `clause`, each with its role. */
export const findPriceMentions = (
  clause: Clause,
  isTitleClause: boolean,
): PriceMention[] => {
  const spans = findMatches(clause, readAmountOrRange).filter(span =>
    isMoney(clause, span),
  );
  return spans.map((span, spanIndex) => {
    const { value: amount, startIndex, endIndex } = span;
    const context = clause.slice(
      spans[spanIndex - 1]?.endIndex ?? 0,
      startIndex,
    );
    const cueRole = getCueRole(context, isTitleClause);
    const mention = { euros: amount.value, startIndex };
    const isLastAmount = spanIndex === spans.length - 1;
    const suffix =
      isLastAmount && cueRole === 'bare'
        ? readOtherPriceSuffix(clause, endIndex)
        : null;
    if (cueRole === 'other' || suffix?.endIndex === clause.length) {
      return { ...mention, role: 'other' };
    }
    const isUnclear =
      amount.isRange ||
      ['od', 'do', 'from'].includes(getPreviousWord(clause, startIndex)) ||
      hasAmbiguousGrouping(clause, span, isTitleClause);
    return { ...mention, role: isUnclear ? 'unclear' : cueRole };
  });
};
