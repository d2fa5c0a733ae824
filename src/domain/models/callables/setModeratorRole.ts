import { z } from 'zod';

import { CREDENTIAL_SCHEMAS } from '../credentials';
import type { CallableContract } from './contract';

const EMAIL_MAX_LENGTH = 254;

export const memberEmailSchema = z.object({
  email: z
    .string()
    .max(EMAIL_MAX_LENGTH, 'auth:validation.emailInvalid')
    .pipe(CREDENTIAL_SCHEMAS.signIn.shape.email),
});

const requestSchema = memberEmailSchema.extend({ isModerator: z.boolean() });
export type SetModeratorRoleRequest = z.infer<typeof requestSchema>;

/** Fails with `notFound` for an unknown e-mail, and with `conflict` for the caller's own. */
export const setModeratorRoleContract: CallableContract<
  SetModeratorRoleRequest,
  null
> = {
  name: 'setModeratorRole',
  requestSchema,
  responseSchema: z.null(),
  timeoutMs: 30_000,
};
