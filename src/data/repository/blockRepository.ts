import {
  collection,
  deleteDoc,
  doc,
  type DocumentReference,
  type Firestore,
  serverTimestamp,
  setDoc,
} from 'firebase/firestore';
import { z } from 'zod';

import type { BlockRepository } from '../../domain/repository/BlockRepository';
import { throwDomainError } from '../firebase/firebaseErrors';
import { watchQuery } from '../firebase/watchSnapshots';

const blockSchema = z.object({ id: z.string() });

export const createBlockRepository = (db: Firestore): BlockRepository => {
  const getReference = (
    userId: string,
    otherUserId: string,
  ): DocumentReference => doc(db, 'users', userId, 'blocks', otherUserId);
  return {
    watchBlockedUserIds: (userId, observer) =>
      watchQuery(collection(db, 'users', userId, 'blocks'), blockSchema, {
        next: blocks => observer.next(blocks.map(block => block.id)),
        error: observer.error,
      }),
    blockUser: (userId, otherUserId) =>
      setDoc(getReference(userId, otherUserId), {
        createdAt: serverTimestamp(),
      }).catch(throwDomainError),
    unblockUser: (userId, otherUserId) =>
      deleteDoc(getReference(userId, otherUserId)).catch(throwDomainError),
  };
};
