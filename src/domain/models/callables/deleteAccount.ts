import { z } from 'zod';

import type { CallableContract } from './contract';

const requestSchema = z.strictObject({});

/** Fails with `unauthenticated` unless the password was entered in the last five minutes. */
export const deleteAccountContract: CallableContract<
  z.infer<typeof requestSchema>,
  null
> = {
  name: 'deleteAccount',
  requestSchema,
  responseSchema: z.null(),
  timeoutMs: 30_000,
};
