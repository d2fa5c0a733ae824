import { z } from 'zod';

import { monthSchema } from '../charity';
import { LIMITS } from '../limits';
import type { CallableContract } from './contract';

const requestSchema = z.object({
  month: monthSchema,
  amountCents: z.int().min(0).max(LIMITS.maxPriceCents).nullable(),
});
export type SetCharityAmountRequest = z.infer<typeof requestSchema>;

/** Fails with `conflict` until the round has closed. */
export const setCharityAmountContract: CallableContract<
  SetCharityAmountRequest,
  null
> = {
  name: 'setCharityAmount',
  requestSchema,
  responseSchema: z.null(),
  timeoutMs: 30_000,
};
