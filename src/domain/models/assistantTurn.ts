import { z } from 'zod';

export const assistantTurnSchema = z.object({
  id: z.string(),
  /** The member's id, or `guest`. */
  ownerKey: z.string(),
  listingId: z.string().nullable(),
  role: z.enum(['user', 'assistant']),
  text: z.string(),
  includesSafetyAdvice: z.boolean(),
  createdAt: z.number(),
});
export type AssistantTurn = z.infer<typeof assistantTurnSchema>;
