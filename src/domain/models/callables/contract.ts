import type { z } from 'zod';

export const FUNCTIONS_REGION = 'europe-west3';

/** One callable function, as both the app and the server see it. */
export interface CallableContract<Request, Response> {
  name: string;
  requestSchema: z.ZodType<Request>;
  responseSchema: z.ZodType<Response>;
  /** How long the app waits for the response. */
  timeoutMs: number;
}
