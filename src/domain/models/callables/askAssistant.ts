import { z } from 'zod';

import { ID_PATTERN } from '../ids';
import { LANGUAGES } from '../language';
import type { CallableContract } from './contract';
import { deviceIdSchema } from './deviceIdSchema';

export const ASSISTANT_LIMITS = {
  questionMaxLength: 1000,
  /** An answer never exceeds it, so that it can be sent back as history. */
  turnMaxLength: 2000,
  maxHistoryTurnCount: 10,
} as const;

const historyTurnSchema = z.object({
  role: z.enum(['user', 'assistant']),
  text: z.string().max(ASSISTANT_LIMITS.turnMaxLength),
});

const requestSchema = z.object({
  question: z.string().trim().min(1).max(ASSISTANT_LIMITS.questionMaxLength),
  /** The most recent turns before `question`, oldest first. */
  history: z.array(historyTurnSchema).max(ASSISTANT_LIMITS.maxHistoryTurnCount),
  /** The pinned listing. */
  listingId: z.string().regex(ID_PATTERN).nullish(),
  language: z.enum(LANGUAGES),
  deviceId: deviceIdSchema,
});
export type AskAssistantRequest = z.infer<typeof requestSchema>;

const responseSchema = z.object({
  answer: z.string().min(1).max(ASSISTANT_LIMITS.turnMaxLength),
  /** When true, the app shows its own safety advice under `answer`. */
  includesSafetyAdvice: z.boolean(),
});
export type AskAssistantResponse = z.infer<typeof responseSchema>;

export const askAssistantContract: CallableContract<
  AskAssistantRequest,
  AskAssistantResponse
> = { name: 'askAssistant', requestSchema, responseSchema, timeoutMs: 30_000 };
