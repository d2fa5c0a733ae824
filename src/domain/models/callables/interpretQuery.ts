import { z } from 'zod';

import { LIMITS } from '../limits';
import { CATEGORIES, CONDITIONS } from '../listing';
import type { CallableContract } from './contract';
import { deviceIdSchema } from './deviceIdSchema';

const requestSchema = z.object({
  /** The whole query, as typed. */
  query: z.string().trim().min(1).max(LIMITS.queryMaxLength),
  deviceId: deviceIdSchema,
});
export type InterpretQueryRequest = z.infer<typeof requestSchema>;

const priceCentsSchema = z
  .int()
  .min(LIMITS.minPriceCents)
  .max(LIMITS.maxPriceCents);

const responseSchema = z.object({
  /** Reworded search words; empty when the model proposes none. */
  text: z.string().max(LIMITS.queryMaxLength),
  category: z.enum(CATEGORIES).nullable(),
  condition: z.enum(CONDITIONS).nullable(),
  minPriceCents: priceCentsSchema.nullable(),
  maxPriceCents: priceCentsSchema.nullable(),
  /** The official name of a bundled town. */
  town: z.string().nullable(),
});
export type QueryInterpretation = z.infer<typeof responseSchema>;

export const interpretQueryContract: CallableContract<
  InterpretQueryRequest,
  QueryInterpretation
> = { name: 'interpretQuery', requestSchema, responseSchema, timeoutMs: 4_000 };
