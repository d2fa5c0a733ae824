import Config from 'react-native-config';
import { z } from 'zod';

const httpsUrlSchema = z.url({ protocol: /^https$/ });

const envSchema = z.object({
  FIREBASE_API_KEY: z.string(),
  FIREBASE_AUTH_DOMAIN: z.string(),
  FIREBASE_PROJECT_ID: z.string(),
  FIREBASE_APP_ID: z.string(),
  TERMS_URL: httpsUrlSchema,
  PRIVACY_URL: httpsUrlSchema,
  CONTACT_URL: z.url({ protocol: /^(https|mailto)$/ }),
  SENTRY_DSN: httpsUrlSchema.optional(),
  GOOGLE_MAPS_API_KEY: z.string().optional(),
});

export type Env = z.infer<typeof envSchema>;

export type EnvResult =
  { env: Env; invalidKeys: null } | { env: null; invalidKeys: string[] };

/** Validates the values that the native build read from .env. A blank value counts as missing. */
export const readEnv = (): EnvResult => {
  const entries = Object.keys(envSchema.shape).map(key => [
    key,
    Config[key]?.trim() || undefined,
  ]);
  const result = envSchema.safeParse(Object.fromEntries(entries));
  if (result.success) {
    return { env: result.data, invalidKeys: null };
  }
  const { fieldErrors } = z.flattenError(result.error);
  return { env: null, invalidKeys: Object.keys(fieldErrors) };
};
