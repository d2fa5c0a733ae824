import type { Auth } from 'firebase-admin/auth';
import * as logger from 'firebase-functions/logger';

import { DomainError } from '../../../src/domain/models/errors';
import { type Caller, requireMemberId } from '../callables/caller';
import { ignoreErrorCode } from '../ignoreErrorCode';
import type { ServerContext } from '../serverContext';
import { eraseMemberData } from './eraseMemberData';

const MAX_AUTHENTICATION_AGE_MS = 5 * 60_000;

export interface AccountContext extends ServerContext {
  auth: Auth;
}

const deleteAuthUser = async (auth: Auth, userId: string): Promise<void> => {
  await auth.deleteUser(userId).catch(ignoreErrorCode('auth/user-not-found'));
};

/** Revokes the member's access and records the remaining work, in one atomic write. */
export const startAccountDeletion = async (
  { auth, db, getNow }: AccountContext,
  caller: Caller,
): Promise<void> => {
  const userId = requireMemberId(caller);
  if (getNow() - (caller.authenticatedAt ?? 0) > MAX_AUTHENTICATION_AGE_MS) {
    throw new DomainError(
      'unauthenticated',
      `auth_time is older than ${MAX_AUTHENTICATION_AGE_MS} ms`,
    );
  }
  await db
    .batch()
    .set(db.doc(`users/${userId}`), { deleted: true })
    .set(db.doc(`accountDeletions/${userId}`), {
      requestedAt: new Date(getNow()),
    })
    .commit();
  // Frees the e-mail before the response. After a failure, `finishAccountDeletion` does it.
  await deleteAuthUser(auth, userId).catch(logger.warn);
};

/** Idempotent. The `accountDeletions` document goes last, so an interrupted run is found again. */
export const finishAccountDeletion = async (
  context: AccountContext,
  userId: string,
): Promise<void> => {
  await eraseMemberData(context, userId);
  await deleteAuthUser(context.auth, userId);
  await context.mediaRemover?.removeAllOwnedBy(userId);
  await context.db.doc(`accountDeletions/${userId}`).delete();
};

/** A deletion that fails again is logged, and does not hold up the others. */
export const resumeAccountDeletions = async (
  context: AccountContext,
): Promise<void> => {
  const deletions = await context.db.collection('accountDeletions').get();
  for (const { id: userId } of deletions.docs) {
    await finishAccountDeletion(context, userId).catch(error =>
      logger.error(`Deletion of user ${userId} failed`, error),
    );
  }
};
