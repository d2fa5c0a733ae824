import { useMemo } from 'react';

import {
  groupOwnListings,
  type StatusGroup,
} from '../../../../domain/listings/groupOwnListings';
import type { Listing } from '../../../../domain/models/listing';
import { useServices } from '../../../context/ServicesContext';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { useOutboxEntries } from '../../../hooks/useOutboxEntries';
import { LISTING_LISTS_KEY } from '../../../hooks/useSearchPages';

interface OwnListings {
  /** With the pending writes applied. Until `isLoaded`, they hold only the queued listings. */
  groups: StatusGroup[];
  isLoaded: boolean;
  error: unknown;
  retry(): void;
}

export const useOwnListings = (userId: string): OwnListings => {
  const { listings } = useServices().repositories;
  const { data, error, retry } = useLiveQuery<Listing[]>(
    [LISTING_LISTS_KEY, 'own', userId],
    observer => listings.watchOwnListings(userId, observer),
  );
  const entries = useOutboxEntries(({ operation }) => 'listingId' in operation);
  const groups = useMemo(
    () => groupOwnListings(data ?? [], entries),
    [data, entries],
  );
  return { groups, isLoaded: data !== undefined, error, retry };
};
