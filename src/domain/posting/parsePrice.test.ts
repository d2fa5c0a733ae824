import fc from 'fast-check';

import { readCases } from '../../../test/support/readCases';
import { LIMITS } from '../models/limits';
import { getPriceError, parsePrice } from './parsePrice';

describe('parsePrice', () => {
  test.each(readCases<{ text: string; cents: number | null }>('prices.jsonl'))(
    'reads "$text" as $cents',
    ({ text, cents }) => {
      expect(parsePrice(text)).toBe(cents);
    },
  );

  test.each([
    [' 25 ', 2500],
    ['25,', 2500],
    ['25,5', 2550],
    [',50', 50],
    ['€25', 2500],
    ['25e', 2500],
    ['25 EUR', 2500],
    ['60,- €', 6000],
    ['1,500.50', 150050],
    ['5 tis.', 500000],
  ])('reads %j as %i', (text, cents) => {
    expect(parsePrice(text)).toBe(cents);
  });

  test.each(['sk', 'en'])('reads back any price formatted in %s', locale => {
    const formatter = new Intl.NumberFormat(locale, {
      style: 'currency',
      currency: 'EUR',
    });
    fc.assert(
      fc.property(
        fc.integer({ min: LIMITS.minPriceCents, max: LIMITS.maxPriceCents }),
        cents => {
          expect(parsePrice(formatter.format(cents / 100))).toBe(cents);
        },
      ),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('getPriceError', () => {
  test.each([
    ['  ', 'empty'],
    ['dohodou', 'notANumber'],
    ['10-20', 'notANumber'],
    ['1,2,3', 'notANumber'],
    ['1e5', 'notANumber'],
    ['12 34', 'notANumber'],
    ['500 Kč', 'notANumber'],
    ['0', 'tooLow'],
    ['-5', 'tooLow'],
    ['9 999 999,01', 'tooHigh'],
    ['25', null],
  ])('classifies %j as %s', (text, expected) => {
    expect(getPriceError(text)).toBe(expected);
  });
});
