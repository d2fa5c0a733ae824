import type { Auth } from 'firebase-admin/auth';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';

import type { SetModeratorRoleRequest } from '../../../src/domain/models/callables/setModeratorRole';
import { DomainError } from '../../../src/domain/models/errors';
import { ignoreErrorCode } from '../ignoreErrorCode';

/** `callerId` is null for the operator. Callers cannot change their own role, so one moderator remains. */
export const setModeratorRole = async (
  { auth, db }: { auth: Auth; db: Firestore },
  { email, isModerator }: SetModeratorRoleRequest,
  callerId: string | null,
): Promise<void> => {
  const authUser = await auth
    .getUserByEmail(email)
    .catch(ignoreErrorCode('auth/user-not-found'));
  if (!authUser) {
    throw new DomainError('notFound', 'No Auth user has the given email');
  }
  const { uid, customClaims } = authUser;
  if (uid === callerId) {
    throw new DomainError('conflict', `User ${uid} is the caller`);
  }

  // The claim goes first, because the app refreshes its token when it sees the role.
  await auth.setCustomUserClaims(uid, {
    ...customClaims,
    moderator: isModerator ? true : undefined,
  });
  await db.runTransaction(async transaction => {
    const user = await transaction.get(db.doc(`users/${uid}`));
    if (!user.exists || user.get('deleted') === true) {
      throw new DomainError('notFound', `User ${uid} is missing or deleted`);
    }
    transaction.update(user.ref, {
      role: isModerator ? 'moderator' : FieldValue.delete(),
    });
  });
};
