import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';

import { deserializeQueryCache } from './deserializeQueryCache';
import { serializeQueryCache } from './serializeQueryCache';

export const QUERY_CACHE_KEY = 'tumas.queryCache';
const CACHE_FORMAT_VERSION = '1';
const CACHE_MAX_AGE_MS = 14 * 24 * 60 * 60 * 1000;

/** Spread into a query's options to keep its data for an offline start. */
export const PERSISTED_QUERY_OPTIONS = {
  gcTime: CACHE_MAX_AGE_MS,
  meta: { isPersisted: true },
};

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: 1, staleTime: 30_000 },
    // A paused mutation would run unannounced later; queued writes belong in the outbox.
    mutations: { networkMode: 'always' },
    hydrate: { queries: { gcTime: CACHE_MAX_AGE_MS } },
  },
});

export const queryPersistence: PersistQueryClientOptions = {
  queryClient,
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: QUERY_CACHE_KEY,
    serialize: serializeQueryCache,
    deserialize: deserializeQueryCache,
  }),
  buster: CACHE_FORMAT_VERSION,
  maxAge: CACHE_MAX_AGE_MS,
  dehydrateOptions: {
    // A query whose refetch failed still has its data, and must stay saved.
    shouldDehydrateQuery: query =>
      query.meta?.isPersisted === true && query.state.data !== undefined,
  },
};

/** Empties the cache. Mounted screens load their data again. */
export const clearQueryCache = async (): Promise<void> => {
  queryClient.removeQueries({
    predicate: query => query.getObserversCount() === 0,
  });
  queryClient.resetQueries();
  await queryPersistence.persister.removeClient();
};
