import { z } from 'zod';

import { ballotSchema, monthSchema } from '../charity';
import type { CallableContract } from './contract';

const requestSchema = ballotSchema.extend({ month: monthSchema });
export type SaveCharityCausesRequest = z.infer<typeof requestSchema>;

/** Creates a missing round. Fails with `conflict` for a closed round, or a removed cause that has votes. */
export const saveCharityCausesContract: CallableContract<
  SaveCharityCausesRequest,
  null
> = {
  name: 'saveCharityCauses',
  requestSchema,
  responseSchema: z.null(),
  timeoutMs: 30_000,
};
