import { type DehydratedState, hashKey } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { z } from 'zod';

import { timeSchema } from '../../domain/models/time';
import {
  buildLenientArraySchema,
  parseJson,
} from '../../domain/storage/deviceRecord';
import { findCachedDataSchema } from './cachedDataSchemas';

const savedQuerySchema = z.object({
  queryKey: z.array(z.unknown()),
  queryType: z.literal('infinite').optional(),
  meta: z.looseObject({}),
  state: z.object({
    data: z.unknown(),
    dataUpdatedAt: timeSchema,
    isInvalidated: z.boolean(),
  }),
});

const savedCacheSchema = z
  .object({
    buster: z.string(),
    timestamp: timeSchema,
    clientState: z.object({
      queries: buildLenientArraySchema(savedQuerySchema),
    }),
  })
  // The persister removes a cache whose timestamp is 0.
  .catch({ buster: '', timestamp: 0, clientState: { queries: [] } });

/** Returns null for damaged data. A saved error is not restored. */
const restoreQuery = ({
  state,
  ...query
}: z.infer<typeof savedQuerySchema>):
  DehydratedState['queries'][number] | null => {
  const dataSchema = findCachedDataSchema(query.queryKey) ?? z.unknown();
  const { data } = dataSchema.safeParse(state.data);
  if (data === undefined) {
    return null;
  }
  return {
    ...query,
    queryHash: hashKey(query.queryKey),
    dehydratedAt: state.dataUpdatedAt,
    state: {
      ...state,
      data,
      dataUpdateCount: 1,
      error: null,
      errorUpdateCount: 0,
      errorUpdatedAt: 0,
      fetchFailureCount: 0,
      fetchFailureReason: null,
      fetchMeta: null,
      fetchStatus: 'idle',
      status: 'success',
    },
  };
};

/** Drops each damaged query and keeps the others. */
export const deserializeQueryCache = (text: string): PersistedClient => {
  const { clientState, ...header } = savedCacheSchema.parse(parseJson(text));
  const queries = clientState.queries
    .map(restoreQuery)
    .filter(query => query !== null);
  return { ...header, clientState: { mutations: [], queries } };
};
