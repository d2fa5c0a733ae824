import { z } from 'zod';

/** A deleted member's document holds only `deleted: true`. */
export const userSchema = z.object({
  id: z.string(),
  displayName: z.string().nullable().default(null),
  createdAt: z.number().nullable().default(null),
  role: z.enum(['member', 'moderator']).default('member'),
  deleted: z.boolean().default(false),
  listingsPausedUntil: z.number().nullable().default(null),
  conversationsPausedUntil: z.number().nullable().default(null),
  reportsPausedUntil: z.number().nullable().default(null),
});
export type User = z.infer<typeof userSchema>;

/** The signed-in member. A guest has no session. */
export interface Session {
  userId: string;
  email: string;
}
