import { type QueryKey, useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import {
  appendOlderPage,
  mergeLatestPage,
  type Page,
  type PagedSource,
} from '../../domain/chat/paging';
import { type LiveQuery, useLiveQuery } from './useLiveQuery';

export interface OlderPageState {
  hasOlder: boolean;
  error: unknown;
  load(): void;
}

export interface LivePages<Item> extends LiveQuery<Item[]> {
  olderPage: OlderPageState;
}

/** Only the latest page is persisted. Remount the caller when `queryKey` changes. */
export const useLivePages = <Item extends { id: string }>(
  queryKey: QueryKey,
  source: PagedSource<Item>,
): LivePages<Item> => {
  const {
    data: latestPage,
    error,
    retry,
  } = useLiveQuery(queryKey, source.watchLatestPage);
  const [mergedPage, setMergedPage] = useState(latestPage);
  const [loaded, setLoaded] = useState<Page<Item> | undefined>(latestPage);
  if (latestPage !== mergedPage) {
    setMergedPage(latestPage);
    setLoaded(
      latestPage && mergeLatestPage(loaded, latestPage, source.getTime),
    );
  }

  const olderRequest = useMutation({
    mutationFn: source.getOlderPage,
    // A read may wait for the connection, unlike the writes that the default is for.
    networkMode: 'online',
    onSuccess: (olderPage, cursor) =>
      setLoaded(
        current => current && appendOlderPage(current, cursor, olderPage),
      ),
  });
  const olderCursor = loaded?.olderCursor ?? null;

  return {
    data: loaded?.items,
    error,
    retry,
    olderPage: {
      hasOlder: olderCursor !== null,
      error: olderRequest.error,
      load: () => {
        if (olderCursor && !olderRequest.isPending) {
          olderRequest.mutate(olderCursor);
        }
      },
    },
  };
};
