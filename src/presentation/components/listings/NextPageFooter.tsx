import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { PageIndicator } from '../common/PageIndicator';

interface Props {
  query: UseInfiniteQueryResult<unknown>;
}

/** For a list's `onEndReached`. It lets a running refetch finish first. */
export const loadNextPage = async (
  query: UseInfiniteQueryResult<unknown>,
): Promise<void> => {
  if (query.isRefetching) {
    await query.refetch({ cancelRefetch: false });
  }
  if (query.hasNextPage) {
    await query.fetchNextPage({ cancelRefetch: false });
  }
};

export const NextPageFooter = ({ query }: Props): ReactNode =>
  (query.isFetchingNextPage || query.isFetchNextPageError) && (
    <PageIndicator
      error={query.isFetchingNextPage ? null : query.error}
      onRetry={() => loadNextPage(query)}
    />
  );
