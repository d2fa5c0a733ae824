import type { Listing } from '../models/listing';
import type { OutboxEntry } from '../outbox/Outbox';
import { applyPendingEntries, isEntryOfListing } from './applyPendingEntries';

/** Statuses that need the seller's attention come first. */
const GROUP_ORDER = ['hidden', 'reserved', 'active', 'sold'] as const;

export interface StatusGroup {
  status: (typeof GROUP_ORDER)[number];
  listings: Listing[];
}

/** Groups a member's stored and queued listings by the status they will have, newest first. */
export const groupOwnListings = (
  storedListings: Listing[],
  entries: OutboxEntry[],
): StatusGroup[] => {
  const storedById = new Map(
    storedListings.map(listing => [listing.id, listing]),
  );
  const queuedIds = entries.flatMap(({ operation }) =>
    operation.kind === 'publishListing' ? [operation.listingId] : [],
  );
  const listings = [...new Set([...queuedIds, ...storedById.keys()])]
    .map(listingId =>
      applyPendingEntries(
        storedById.get(listingId) ?? null,
        entries.filter(entry => isEntryOfListing(entry, listingId)),
      ),
    )
    .filter(listing => listing !== null)
    .sort((first, second) => second.createdAt - first.createdAt);
  return GROUP_ORDER.map(status => ({
    status,
    listings: listings.filter(listing => listing.status === status),
  }));
};
