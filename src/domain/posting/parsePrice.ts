import { LIMITS } from '../models/limits';
import { convertToCents } from '../wording/parseDecimal';
import { readAmount } from '../wording/readAmount';
import { getTokenText, skipSymbols, tokenize } from '../wording/tokenize';

export type PriceError = 'empty' | 'notANumber' | 'tooLow' | 'tooHigh';

const parseCents = (text: string): number | null => {
  // A decimal keypad allows ",50" for 0,50.
  const tokens = tokenize(text.replace(/^\s*[.,](?=\d)/, '0,'));
  const isNegative = getTokenText(tokens, 0) === '-';
  const amount = readAmount(tokens, isNegative ? 1 : 0);
  if (
    !amount ||
    (amount.unit !== null && amount.unit !== 'euro') ||
    skipSymbols(tokens, amount.endIndex, [',', '.']) < tokens.length
  ) {
    return null;
  }
  return convertToCents(isNegative ? -amount.value : amount.value);
};

/** Returns why `parsePrice` refuses `text`, or null when it is a valid price. */
export const getPriceError = (text: string): PriceError | null => {
  if (text.trim() === '') {
    return 'empty';
  }
  const cents = parseCents(text);
  if (cents === null) {
    return 'notANumber';
  }
  if (cents < LIMITS.minPriceCents) {
    return 'tooLow';
  }
  return cents > LIMITS.maxPriceCents ? 'tooHigh' : null;
};

/** Converts a typed price ("1 500", "25,25 €", "60,-") to cents. */
export const parsePrice = (text: string): number | null =>
  getPriceError(text) === null ? parseCents(text) : null;
