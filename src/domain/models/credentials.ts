import { z } from 'zod';

import { LIMITS } from './limits';

// Each message is a translation key.
export const displayNameSchema = z
  .string()
  .trim()
  .min(LIMITS.displayNameMinLength, 'auth:validation.displayNameLength')
  .max(LIMITS.displayNameMaxLength, 'auth:validation.displayNameLength');

export const currentPasswordSchema = z
  .string()
  .min(1, 'auth:validation.passwordRequired');

const credentialsSchema = z.object({
  displayName: z.string(),
  email: z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.email('auth:validation.emailInvalid')),
  password: z.string(),
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const CREDENTIAL_SCHEMAS = {
  passwordReset: credentialsSchema,
  signIn: credentialsSchema.extend({ password: currentPasswordSchema }),
  signUp: credentialsSchema.extend({
    displayName: displayNameSchema,
    password: z
      .string()
      .min(LIMITS.passwordMinLength, 'auth:validation.passwordTooShort'),
  }),
};
export type SignInMode = keyof typeof CREDENTIAL_SCHEMAS;
