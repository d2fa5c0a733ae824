import { z } from 'zod';

import { getPriceError, parsePrice } from '../posting/parsePrice';

/** Unlike a price, the amount may be zero: a month can end without a profit. */
const parseAmount = (text: string): number | null =>
  getPriceError(text) === 'tooLow' && !/[1-9]/.test(text)
    ? 0
    : parsePrice(text);

/** Converts the typed amount to cents, and an empty field to null. */
export const amountFormSchema = z
  .object({
    amount: z
      .string()
      .trim()
      .refine(
        text => text === '' || parseAmount(text) !== null,
        'charity:validation.amountInvalid',
      ),
  })
  .transform(({ amount }) => ({ amountCents: parseAmount(amount) }));
