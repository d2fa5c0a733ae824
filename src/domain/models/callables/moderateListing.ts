import { z } from 'zod';

import { ID_PATTERN } from '../ids';
import { REPORT_REASONS } from '../listing';
import type { CallableContract } from './contract';

const listingId = z.string().regex(ID_PATTERN);

const requestSchema = z.discriminatedUnion('action', [
  z.object({
    action: z.literal('hide'),
    listingId,
    reason: z.enum(REPORT_REASONS),
  }),
  z.object({ action: z.literal('restore'), listingId }),
  z.object({ action: z.literal('dismiss'), listingId }),
]);
export type ModerateListingRequest = z.infer<typeof requestSchema>;

/** Fails with `conflict` when the listing's status does not allow the action. */
export const moderateListingContract: CallableContract<
  ModerateListingRequest,
  null
> = {
  name: 'moderateListing',
  requestSchema,
  responseSchema: z.null(),
  timeoutMs: 30_000,
};
