import { useQuery } from '@tanstack/react-query';

import type { Listing } from '../../../../domain/models/listing';
import { findSimilarListings } from '../../../../domain/search/similarListings';
import { useServices } from '../../../context/ServicesContext';
import { LISTING_LISTS_KEY } from '../../../hooks/useSearchPages';

const MAX_SIMILAR_COUNT = 6;

/** Empty while loading and after a failure, because the screen is complete without them. */
export const useSimilarListings = ({
  id,
  title,
  category,
}: Listing): Listing[] => {
  const { listingIndex } = useServices().repositories;
  const target = { title, category, excludedId: id };
  const { data } = useQuery({
    queryKey: [LISTING_LISTS_KEY, 'similar', target],
    queryFn: () => findSimilarListings(listingIndex, target, MAX_SIMILAR_COUNT),
  });
  return data ?? [];
};
