import { useMemo } from 'react';

import {
  applyPendingEntries,
  isEntryOfListing,
} from '../../domain/listings/applyPendingEntries';
import type { Listing } from '../../domain/models/listing';
import type { OutboxEntry } from '../../domain/outbox/Outbox';
import { useServices } from '../context/ServicesContext';
import { PERSISTED_QUERY_OPTIONS, queryClient } from '../store/queryCache';
import { useLiveQuery } from './useLiveQuery';
import { useOutboxEntries } from './useOutboxEntries';

interface CachedListing {
  lastKnownListing: Listing | null;
  isUnavailable: boolean;
}

export interface ListingState {
  /** The last known state, with the member's pending writes applied. */
  listing: Listing | null;
  /** The server says that it is missing, or hidden or deleted and not this user's. */
  isUnavailable: boolean;
  /** The pending and failed writes to this listing. */
  outboxEntries: OutboxEntry[];
  error: unknown;
  retry(): void;
}

// `cacheListing` creates queries outside any hook, so they need these as defaults.
queryClient.setQueryDefaults(['listing'], PERSISTED_QUERY_OPTIONS);

const getCachedListing = (listingId: string): Listing | null =>
  queryClient.getQueryData<CachedListing>(['listing', listingId])
    ?.lastKnownListing ?? null;

/** Lets `useListing` show a listing from a list at once, offline too. */
export const cacheListing = (listing: Listing): void => {
  const cachedListing = getCachedListing(listing.id);
  if (!cachedListing || cachedListing.updatedAt < listing.updatedAt) {
    queryClient.setQueryData<CachedListing>(['listing', listing.id], {
      lastKnownListing: listing,
      isUnavailable: false,
    });
  }
};

/** Follows one listing live. */
export const useListing = (listingId: string | null): ListingState => {
  const { listings } = useServices().repositories;
  const { data, error, retry } = useLiveQuery<CachedListing>(
    ['listing', listingId],
    listingId === null
      ? null
      : observer =>
          listings.watchListing(listingId, {
            next: storedListing =>
              observer.next({
                lastKnownListing: storedListing ?? getCachedListing(listingId),
                isUnavailable: storedListing === null,
              }),
            error: observer.error,
          }),
  );
  const outboxEntries = useOutboxEntries(entry =>
    isEntryOfListing(entry, listingId),
  );
  const listing = useMemo(
    () => applyPendingEntries(data?.lastKnownListing ?? null, outboxEntries),
    [data, outboxEntries],
  );
  const isUnavailable =
    data?.isUnavailable === true && outboxEntries.length === 0;
  return { listing, isUnavailable, outboxEntries, error, retry };
};
