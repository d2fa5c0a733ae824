import { useMemo } from 'react';

import {
  groupOwnListings,
  type StatusGroup,
} from '../../../../domain/listings/groupOwnListings';
import { useOutboxEntries } from '../../../hooks/useOutboxEntries';
import { type StatusListings, useStatusListings } from './useStatusListings';

interface OwnListings {
  /** With the pending writes applied. Queued listings are included before `isLoaded`. */
  groups: StatusGroup[];
  queriesByStatus: Record<StatusGroup['status'], StatusListings>;
  isLoaded: boolean;
  error: unknown;
  retry(): void;
}

/** Pages each status separately, so that an old hidden listing is not behind newer active ones. */
export const useOwnListings = (userId: string): OwnListings => {
  const hidden = useStatusListings(userId, 'hidden');
  const reserved = useStatusListings(userId, 'reserved');
  const active = useStatusListings(userId, 'active');
  const sold = useStatusListings(userId, 'sold');
  const entries = useOutboxEntries(({ operation }) => 'listingId' in operation);
  const groups = useMemo(() => {
    const results = [hidden.data, reserved.data, active.data, sold.data];
    return groupOwnListings(
      results.flatMap(listings => listings ?? []),
      entries,
    );
  }, [hidden.data, reserved.data, active.data, sold.data, entries]);

  const queriesByStatus = { hidden, reserved, active, sold };
  const queries = Object.values(queriesByStatus);
  return {
    groups,
    queriesByStatus,
    isLoaded: queries.every(query => query.data !== undefined),
    error: queries.find(query => query.error)?.error,
    retry: () => queries.forEach(query => query.retry()),
  };
};
