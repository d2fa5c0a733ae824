import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type {
  SellerCursor,
  SellerPage,
} from '../../../../domain/repository/ListingRepository';
import { useServices } from '../../../context/ServicesContext';
import { LISTING_LISTS_KEY } from '../../../hooks/useSearchPages';
import { PERSISTED_QUERY_OPTIONS } from '../../../store/queryCache';

export const useSellerPages = (
  sellerId: string,
): UseInfiniteQueryResult<InfiniteData<SellerPage>> => {
  const { listings } = useServices().repositories;
  return useInfiniteQuery({
    queryKey: [LISTING_LISTS_KEY, 'seller', sellerId],
    queryFn: ({ pageParam }) => listings.getSellerPage(sellerId, pageParam),
    initialPageParam: null as SellerCursor | null,
    getNextPageParam: page => page.nextCursor,
    ...PERSISTED_QUERY_OPTIONS,
  });
};
