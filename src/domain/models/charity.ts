import { z } from 'zod';

import { ID_PATTERN } from './ids';
import { LIMITS } from './limits';
import { timeSchema } from './time';

export const MIN_CAUSE_COUNT = 2;
export const MAX_CAUSE_COUNT = 8;

export const monthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);

// Each message is a translation key.
const causeSchema = z.object({
  id: z.string().regex(ID_PATTERN),
  name: z
    .string()
    .trim()
    .min(1, 'charity:validation.nameRequired')
    .max(LIMITS.causeNameMaxLength, 'charity:validation.nameTooLong'),
  description: z
    .string()
    .trim()
    .min(1, 'charity:validation.descriptionRequired')
    .max(
      LIMITS.causeDescriptionMaxLength,
      'charity:validation.descriptionTooLong',
    ),
});
export type Cause = z.infer<typeof causeSchema>;

/** What a moderator edits before a round closes. */
export const ballotSchema = z.object({
  causes: z
    .array(causeSchema)
    .min(MIN_CAUSE_COUNT)
    .max(MAX_CAUSE_COUNT)
    .refine(
      causes => new Set(causes.map(({ id }) => id)).size === causes.length,
    ),
});
export type Ballot = z.infer<typeof ballotSchema>;

export const charityRoundSchema = z.object({
  /** Also the round's id. */
  month: monthSchema,
  causes: z.array(causeSchema),
  state: z.enum(['upcoming', 'voting', 'closed']),
  closesAt: timeSchema,
  /** Null until a moderator enters it. */
  amountCents: z.number().nullable(),
  /** Vote counts by cause id. */
  totals: z.record(z.string(), z.number()),
});
export type CharityRound = z.infer<typeof charityRoundSchema>;

export const voteSchema = z.object({
  roundId: z.string(),
  userId: z.string(),
  causeId: z.string(),
});
export type Vote = z.infer<typeof voteSchema>;

export const buildVoteId = (roundId: string, userId: string): string =>
  `${roundId}_${userId}`;
