import { doc, type Firestore, runTransaction } from 'firebase/firestore';

import { userSchema } from '../../domain/models/user';
import type { UserRepository } from '../../domain/repository/UserRepository';
import { throwDomainError } from '../firebase/firebaseErrors';
import { watchDocument } from '../firebase/watchSnapshots';

export const createUserRepository = (db: Firestore): UserRepository => ({
  watchUser: (userId, observer) =>
    watchDocument(doc(db, 'users', userId), userSchema, observer),
  // Offline, a transaction rejects, while a plain update would wait forever.
  setDisplayName: (userId, displayName) =>
    runTransaction(
      db,
      async transaction => {
        transaction.update(doc(db, 'users', userId), { displayName });
      },
      { maxAttempts: 1 },
    ).catch(throwDomainError),
});
