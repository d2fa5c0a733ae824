import {
  hashKey,
  type QueryKey,
  skipToken,
  useQuery,
} from '@tanstack/react-query';
import { useEffect, useReducer, useRef, useState } from 'react';

import type { Observer, Unsubscribe } from '../../domain/ports/subscription';
import { PERSISTED_QUERY_OPTIONS, queryClient } from '../store/queryCache';
import { useUserId } from '../store/sessionStore';

export interface LiveQuery<Data> {
  /** Undefined until the first snapshot, unless the cache holds an earlier one. */
  data: Data | undefined;
  error: unknown;
  retry(): void;
}

/**
 * Mirrors a listener into the persisted query cache. `queryKey` must hold every
 * value that `subscribe` depends on, and the user id for private data.
 * A null `subscribe` pauses the listener.
 */
export const useLiveQuery = <Data>(
  queryKey: QueryKey,
  subscribe: ((observer: Observer<Data>) => Unsubscribe) | null,
): LiveQuery<Data> => {
  const { data } = useQuery<Data>({
    queryKey,
    queryFn: skipToken,
    ...PERSISTED_QUERY_OPTIONS,
  });
  const [error, setError] = useState<unknown>(null);
  const [attemptCount, retry] = useReducer((count: number) => count + 1, 0);
  // The rules answer differently for each user, and a refused listener does not restart itself.
  const listenerKey = hashKey([
    queryKey,
    useUserId(),
    subscribe !== null,
    attemptCount,
  ]);

  const latestArguments = useRef({ queryKey, subscribe });
  useEffect(() => {
    latestArguments.current = { queryKey, subscribe };
  });

  useEffect(() => {
    const listener = latestArguments.current;
    setError(null);
    try {
      return listener.subscribe?.({
        next: value => queryClient.setQueryData(listener.queryKey, value),
        error: setError,
      });
    } catch (subscribeError) {
      // The SDK throws when an id from a link or a document is not a valid path.
      setError(subscribeError);
    }
  }, [listenerKey]);

  return { data, error, retry };
};
