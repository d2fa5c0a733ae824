import { Timestamp } from 'firebase-admin/firestore';

import { LIMITS } from '../../../src/domain/models/limits';
import type { ServerContext } from '../serverContext';

const WINDOW_MS = 24 * 60 * 60 * 1000;

/**
 * Pauses a seller who has `LIMITS.listingsPerDay` listings from the last 24 hours,
 * deleted ones included, until the oldest of them leaves that window.
 */
export const enforceListingLimit = async (
  { db, getNow }: ServerContext,
  sellerId: string,
): Promise<void> => {
  const recentListings = await db
    .collection('listings')
    .where('sellerId', '==', sellerId)
    .where('createdAt', '>', Timestamp.fromMillis(getNow() - WINDOW_MS))
    .orderBy('createdAt', 'desc')
    .limit(LIMITS.listingsPerDay)
    .select('createdAt')
    .get();
  const oldestCounted = recentListings.docs[LIMITS.listingsPerDay - 1];
  if (!oldestCounted) {
    return;
  }
  const pausedUntil = oldestCounted.get('createdAt').toMillis() + WINDOW_MS;
  await db.runTransaction(async transaction => {
    const user = await transaction.get(db.doc(`users/${sellerId}`));
    const storedPausedUntil = user.get('listingsPausedUntil')?.toMillis() ?? 0;
    if (
      user.exists &&
      !user.get('deleted') &&
      pausedUntil > storedPausedUntil
    ) {
      transaction.update(user.ref, {
        listingsPausedUntil: Timestamp.fromMillis(pausedUntil),
      });
    }
  });
};
