import { FirebaseError } from 'firebase/app';

import { DomainError, type ErrorCode } from '../../domain/models/errors';

const DOMAIN_ERROR_CODES: Record<string, ErrorCode> = {
  'auth/email-already-in-use': 'emailInUse',
  'auth/invalid-credential': 'invalidCredentials',
  'auth/invalid-email': 'invalidInput',
  'auth/network-request-failed': 'offline',
  'auth/too-many-requests': 'tooManyAttempts',
  'auth/user-disabled': 'permissionDenied',
  'auth/user-not-found': 'invalidCredentials',
  'auth/wrong-password': 'invalidCredentials',
  'deadline-exceeded': 'offline',
  'not-found': 'notFound',
  'permission-denied': 'permissionDenied',
  unauthenticated: 'unauthenticated',
  unavailable: 'offline',
};

/** Converts an Auth or Firestore error. Any other error passes through. */
export const convertFirebaseError = (error: unknown): unknown =>
  error instanceof FirebaseError
    ? new DomainError(
        DOMAIN_ERROR_CODES[error.code] ?? 'unknown',
        `${error.code}: ${error.message}`,
      )
    : error;

export const throwDomainError = (error: unknown): never => {
  throw convertFirebaseError(error);
};
