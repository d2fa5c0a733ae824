import { SEARCH_VERSION } from '../../../src/domain/search/plan/searchFields';
import type { ServerContext } from '../serverContext';
import { syncSearchFields } from './syncSearchFields';

export const BACKFILL_BATCH_SIZE = 100;

/**
 * Rewrites `search` maps older than SEARCH_VERSION until none is left or
 * `deadline` (epoch ms) passes. A rewritten listing leaves the query, so the
 * next run resumes without a stored cursor.
 */
export const backfillSearchFields = async (
  { db, getNow }: ServerContext,
  deadline: number,
): Promise<void> => {
  const outdatedListings = db
    .collection('listings')
    .where('search.version', '<', SEARCH_VERSION)
    .select()
    .limit(BACKFILL_BATCH_SIZE);
  while (getNow() < deadline) {
    const { docs } = await outdatedListings.get();
    await Promise.all(docs.map(doc => syncSearchFields(db, doc.id)));
    if (docs.length < BACKFILL_BATCH_SIZE) {
      return;
    }
  }
};
