import { z } from 'zod';

import { timeSchema } from './time';

/** A deleted member's document holds only `deleted: true`. */
export const userSchema = z.object({
  id: z.string(),
  displayName: z.string().nullable().default(null),
  createdAt: timeSchema.nullable().default(null),
  role: z.enum(['member', 'moderator']).default('member'),
  deleted: z.boolean().default(false),
  listingsPausedUntil: timeSchema.nullable().default(null),
  conversationsPausedUntil: timeSchema.nullable().default(null),
  reportsPausedUntil: timeSchema.nullable().default(null),
});
export type User = z.infer<typeof userSchema>;

/** The signed-in member. A guest has no session. */
export interface Session {
  userId: string;
  email: string;
}
