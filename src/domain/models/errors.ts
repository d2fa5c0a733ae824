import { z } from 'zod';

import { timeSchema } from './time';

export const ERROR_CODES = [
  'offline',
  'permissionDenied',
  'notFound',
  'invalidInput',
  'conflict',
  'rateLimited',
  'unavailable',
  'unauthenticated',
  'invalidCredentials',
  'emailInUse',
  'tooManyAttempts',
  'invalidImage',
  'uploadFailed',
  'mediaStoreMissing',
  'storageReadFailed',
  'storageWriteFailed',
  'unknown',
] as const;

export type ErrorCode = (typeof ERROR_CODES)[number];

/** A failure that the UI explains by its `code`; `message` is for developers. */
export class DomainError extends Error {
  readonly code: ErrorCode;
  /** For `rateLimited`: when the action is allowed again, in epoch ms. */
  readonly retryAt: number | null;

  constructor(code: ErrorCode, message: string, retryAt: number | null = null) {
    super(message);
    this.name = 'DomainError';
    this.code = code;
    this.retryAt = retryAt;
  }
}

/** The serializable part of an error. */
export const failureSchema = z.object({
  code: z.enum(ERROR_CODES),
  retryAt: timeSchema.nullable(),
});
export type Failure = z.infer<typeof failureSchema>;

export const getFailure = (error: unknown): Failure =>
  error instanceof DomainError
    ? { code: error.code, retryAt: error.retryAt }
    : { code: 'unknown', retryAt: null };
