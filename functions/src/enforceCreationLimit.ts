import { Timestamp } from 'firebase-admin/firestore';

import { parseDocument } from '../../src/domain/models/storedDocument';
import { userSchema } from '../../src/domain/models/user';
import type { ServerContext } from './serverContext';

export interface CreationLimit {
  collectionName: string;
  /** The field that holds the id of the member who created the document. */
  creatorField: string;
  pauseField:
    'listingsPausedUntil' | 'conversationsPausedUntil' | 'reportsPausedUntil';
  maxCount: number;
  windowMs: number;
}

/** At `maxCount` documents, pauses the member until the oldest of them leaves the window. */
export const enforceCreationLimit = async (
  { db, getNow }: ServerContext,
  userId: string,
  {
    collectionName,
    creatorField,
    pauseField,
    maxCount,
    windowMs,
  }: CreationLimit,
): Promise<void> => {
  const { docs } = await db
    .collection(collectionName)
    .where(creatorField, '==', userId)
    .where('createdAt', '>', Timestamp.fromMillis(getNow() - windowMs))
    .orderBy('createdAt', 'desc')
    .limit(maxCount)
    .select('createdAt')
    .get();
  const oldestCounted = docs[maxCount - 1];
  if (!oldestCounted) {
    return;
  }
  const pausedUntil = oldestCounted.get('createdAt').toMillis() + windowMs;

  await db.runTransaction(async transaction => {
    const userRef = db.collection('users').doc(userId);
    const user = parseDocument(userSchema, await transaction.get(userRef));
    if (user && !user.deleted && pausedUntil > (user[pauseField] ?? 0)) {
      transaction.update(userRef, {
        [pauseField]: Timestamp.fromMillis(pausedUntil),
      });
    }
  });
};
