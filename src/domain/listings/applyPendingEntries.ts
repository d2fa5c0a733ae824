import type { Listing } from '../models/listing';
import type { OutboxEntry } from '../outbox/Outbox';

export const isEntryOfListing = (
  { operation }: OutboxEntry,
  listingId: string | null,
): boolean => 'listingId' in operation && operation.listingId === listingId;

const applyEntry = (
  listing: Listing | null,
  { operation, userId, createdAt }: OutboxEntry,
): Listing | null => {
  switch (operation.kind) {
    case 'publishListing':
      return (
        listing ?? {
          ...operation.content,
          id: operation.listingId,
          sellerId: userId,
          status: 'active',
          hiddenReason: null,
          createdAt,
          updatedAt: createdAt,
        }
      );
    case 'editListing':
      return listing && { ...listing, ...operation.content };
    case 'changeListingStatus':
      return listing && { ...listing, status: operation.status };
    default:
      return listing;
  }
};

/** Returns the listing as it will be once `entries`, all of this listing, are delivered. */
export const applyPendingEntries = (
  storedListing: Listing | null,
  entries: OutboxEntry[],
): Listing | null => entries.reduce(applyEntry, storedListing);
