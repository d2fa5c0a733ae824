import { doc, type Firestore } from 'firebase/firestore';

import { userSchema } from '../../domain/models/user';
import type { UserRepository } from '../../domain/repository/UserRepository';
import { watchDocument } from '../firebase/watchSnapshots';

export const createUserRepository = (db: Firestore): UserRepository => ({
  watchUser: (userId, observer) =>
    watchDocument(doc(db, 'users', userId), userSchema, observer),
});
