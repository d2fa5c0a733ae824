import { useState } from 'react';

import type { Listing, ListingStatus } from '../../../../domain/models/listing';
import type { OwnListingsResult } from '../../../../domain/repository/ListingRepository';
import { useServices } from '../../../context/ServicesContext';
import { type LiveQuery, useLiveQuery } from '../../../hooks/useLiveQuery';

const INITIAL_MAX_COUNT = 10;

export interface StatusListings extends LiveQuery<Listing[]> {
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore(): void;
}

/** Follows the member's newest listings with `status`. Every loaded listing stays live. */
export const useStatusListings = (
  userId: string,
  status: ListingStatus,
): StatusListings => {
  const { listings } = useServices().repositories;
  const [maxCount, setMaxCount] = useState(INITIAL_MAX_COUNT);
  // The key omits `maxCount`, so that the rows stay while a longer result loads.
  const {
    data,
    error,
    retry: restartListener,
  } = useLiveQuery<OwnListingsResult>(
    ['ownListings', userId, status],
    observer =>
      listings.watchOwnListings({ userId, status, maxCount }, observer),
  );
  return {
    data: data?.listings,
    error,
    retry: restartListener,
    hasMore: data?.hasMore ?? false,
    isLoadingMore: data !== undefined && data.maxCount < maxCount,
    loadMore: () => {
      // A new listener reads its whole result, so doubling keeps the total reads linear.
      setMaxCount(2 * (data?.maxCount ?? maxCount));
      restartListener();
    },
  };
};
