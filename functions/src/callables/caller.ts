import type { Firestore } from 'firebase-admin/firestore';
import type { CallableRequest } from 'firebase-functions/https';

import { DomainError } from '../../../src/domain/models/errors';

export interface Caller {
  /** Null for a guest. */
  userId: string | null;
  isModerator: boolean;
  /** When the member last entered the password, in epoch ms. */
  authenticatedAt: number | null;
  ipAddress: string | null;
}

/** Google's front end appends the last entry; the caller can forge the others. */
const getIpAddress = (call: CallableRequest): string | null =>
  call.rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim() ?? null;

/** A token outlives deletion and demotion by an hour, so the user document decides. */
export const identifyCaller = async (
  db: Firestore,
  call: CallableRequest,
): Promise<Caller> => {
  const ipAddress = getIpAddress(call);
  if (!call.auth) {
    return {
      userId: null,
      isModerator: false,
      authenticatedAt: null,
      ipAddress,
    };
  }
  const { uid, token } = call.auth;
  const user = await db.doc(`users/${uid}`).get();
  if (user.get('deleted') === true) {
    throw new DomainError('permissionDenied', `User ${uid} is deleted`);
  }
  return {
    userId: uid,
    isModerator: token.moderator === true && user.get('role') === 'moderator',
    authenticatedAt: token.auth_time * 1000,
    ipAddress,
  };
};

export const requireMemberId = (caller: Caller): string => {
  if (caller.userId === null) {
    throw new DomainError('unauthenticated', 'The request has no ID token');
  }
  return caller.userId;
};

export const requireModeratorId = (caller: Caller): string => {
  const userId = requireMemberId(caller);
  if (!caller.isModerator) {
    throw new DomainError(
      'permissionDenied',
      `User ${userId} is not a moderator`,
    );
  }
  return userId;
};
