import { findMatches, findValues } from '../../wording/findMatches';
import type { Reader } from '../../wording/phraseReader';
import { readAmount } from '../../wording/readAmount';
import { readCondition } from '../../wording/readCondition';
import { readTown } from '../../wording/readTown';
import { readMeasureLabel } from '../../wording/tables/units';
import { getTokenText } from '../../wording/tokenize';
import { findMoneyAmounts, getPreviousWord } from './findMoneyAmounts';
import {
  readNeutralWord,
  readPriceCue,
  readPriceSuffix,
  readSideNoteStart,
} from './priceCues';
import type { Clause } from './splitClauses';

/**
 * - `final`: "teraz 80 €", "spolu 120 €"
 * - `stated`: "cena 80 €", "predám za 80 €"
 * - `bare`: "80 €"
 * - `unclear`: "80-100 €"
 * - `unknown`: "stoličky 15 €", after words that no table explains
 * - `other`: postage, the price once paid, the price of an accessory
 */
export type PriceRole =
  'final' | 'stated' | 'bare' | 'unclear' | 'unknown' | 'other';

export interface PriceMention {
  euros: number;
  role: PriceRole;
}

const SUFFIX_CUE_LENGTH = 3;
const PRICE_CUT = /\b(?:zlav|zniz|zlacn)\w* zo? [\d ]+ na$/;

const readNeutralPhrase: Reader<unknown> = (tokens, index) =>
  readTown(tokens, index) ??
  readCondition(tokens, index) ??
  readPriceCue(tokens, index) ??
  readMeasureLabel(tokens, index) ??
  readAmount(tokens, index) ??
  readNeutralWord(tokens, index);

/** True when no word of `tokens` could name something else that has a price. */
const isNeutral = (tokens: Clause): boolean => {
  const spans = findMatches(tokens, readNeutralPhrase);
  return tokens.every(
    (token, index) =>
      token.kind !== 'word' ||
      spans.some(span => span.startIndex <= index && index < span.endIndex),
  );
};

/** True for the words before the new price in "zľava zo 180 na 140 €". */
const isPriceCut = (context: Clause): boolean =>
  PRICE_CUT.test(context.map(token => token.text).join(' '));

/** Classifies an amount by the words between it and the previous amount. */
const getPrefixRole = (context: Clause, isTitleClause: boolean): PriceRole => {
  if (isPriceCut(context)) {
    return 'final';
  }
  const cueSpans = findMatches(context, readPriceCue).filter(
    span => span.value !== 'none',
  );
  const cues = cueSpans.map(span => span.value);
  const decisiveCue = cues
    .filter(cue => ['offer', 'former', 'other'].includes(cue))
    .pop();
  if (
    decisiveCue === 'former' ||
    decisiveCue === 'other' ||
    readSideNoteStart(context, 0)
  ) {
    return 'other';
  }
  if (
    !isTitleClause &&
    decisiveCue !== 'offer' &&
    !isNeutral(context.slice(cueSpans.pop()?.endIndex))
  ) {
    // "bez lampy 35 €" is a second asking price.
    return getTokenText(context, 0) === 'bez' ? 'unclear' : 'unknown';
  }
  if (cues.length > 0) {
    return cues.includes('final') ? 'final' : 'stated';
  }
  // "nový za 600 €" is what the item once cost.
  const isPurchase =
    !isTitleClause &&
    findValues(context, readCondition).includes('new') &&
    getPreviousWord(context, context.length) === 'za';
  return isPurchase ? 'unknown' : 'bare';
};

/** Classifies an amount by the words after it: "4 € poštovné", "90 € stál nový". */
const getSuffixRole = (context: Clause): PriceRole => {
  if (
    findValues(context.slice(0, SUFFIX_CUE_LENGTH), readPriceCue).includes(
      'former',
    )
  ) {
    return 'other';
  }
  const suffix = readPriceSuffix(context, 0);
  return suffix?.endIndex === context.length ? suffix.value : 'bare';
};

/** Returns the sums of money in `clause`, each with its role. */
export const findPriceMentions = (
  clause: Clause,
  isTitleClause: boolean,
): PriceMention[] =>
  findMoneyAmounts(clause).map(
    ({ value: amount, startIndex, endIndex }, spanIndex, spans) => {
      const context = clause.slice(
        spans[spanIndex - 1]?.endIndex ?? 0,
        startIndex,
      );
      const prefixRole = getPrefixRole(context, isTitleClause);
      const role =
        prefixRole === 'bare' && spanIndex === spans.length - 1
          ? getSuffixRole(clause.slice(endIndex))
          : prefixRole;
      return {
        euros: amount.value,
        role: amount.isUnclear && role !== 'other' ? 'unclear' : role,
      };
    },
  );
