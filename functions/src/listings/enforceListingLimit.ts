import { LIMITS } from '../../../src/domain/models/limits';
import { enforceCreationLimit } from '../enforceCreationLimit';
import type { ServerContext } from '../serverContext';

/** Deleted listings count toward the limit. */
export const enforceListingLimit = (
  context: ServerContext,
  sellerId: string,
): Promise<void> =>
  enforceCreationLimit(context, sellerId, {
    collectionName: 'listings',
    creatorField: 'sellerId',
    pauseField: 'listingsPausedUntil',
    maxCount: LIMITS.listingsPerDay,
    windowMs: 24 * 60 * 60 * 1000,
  });
