import type { InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

/** Android cannot read an AsyncStorage value above 2 MB; Slovak text takes up to 2 bytes a character. */
export const MAX_CACHE_LENGTH = 800_000;

const isInfiniteData = (data: unknown): data is InfiniteData<unknown> =>
  typeof data === 'object' && data !== null && 'pages' in data;

export const keepFirstPage = (data: unknown): unknown =>
  isInfiniteData(data)
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;

/** Keeps the most recently updated queries that fit, and the first page of each list. */
export const serializeQueryCache = (client: PersistedClient): string => {
  const newestFirst = client.clientState.queries
    .map(query => ({
      ...query,
      state: { ...query.state, data: keepFirstPage(query.state.data) },
    }))
    .sort(
      (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    );

  const queries = [];
  let remainingLength = MAX_CACHE_LENGTH;
  for (const query of newestFirst) {
    const queryLength = JSON.stringify(query).length;
    if (queryLength <= remainingLength) {
      queries.push(query);
      remainingLength -= queryLength;
    }
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
};
