import { Timestamp } from 'firebase-admin/firestore';

import { LIMITS } from '../../../src/domain/models/limits';
import { parseDocument } from '../../../src/domain/models/storedDocument';
import { userSchema } from '../../../src/domain/models/user';
import type { ServerContext } from '../serverContext';

const WINDOW_MS = 60 * 60 * 1000;

/** At the hourly limit, pauses the buyer until the oldest counted conversation leaves the window. */
export const enforceConversationLimit = async (
  { db, getNow }: ServerContext,
  buyerId: string,
): Promise<void> => {
  const { docs } = await db
    .collection('conversations')
    .where('buyerId', '==', buyerId)
    .where('createdAt', '>', Timestamp.fromMillis(getNow() - WINDOW_MS))
    .orderBy('createdAt', 'desc')
    .limit(LIMITS.newConversationsPerHour)
    .select('createdAt')
    .get();
  const oldestCounted = docs[LIMITS.newConversationsPerHour - 1];
  if (!oldestCounted) {
    return;
  }
  const pausedUntil = oldestCounted.get('createdAt').toMillis() + WINDOW_MS;

  await db.runTransaction(async transaction => {
    const userRef = db.collection('users').doc(buyerId);
    const user = parseDocument(userSchema, await transaction.get(userRef));
    if (
      user &&
      !user.deleted &&
      pausedUntil > (user.conversationsPausedUntil ?? 0)
    ) {
      transaction.update(userRef, {
        conversationsPausedUntil: Timestamp.fromMillis(pausedUntil),
      });
    }
  });
};
