import { z } from 'zod';

import { foldText } from '../../text/foldText';
import { extractStems } from '../matching/extractStems';
import {
  resolveQuery,
  type SearchQuery,
  searchQuerySchema,
} from './searchQuery';

export const MAX_RECENT_SEARCH_COUNT = 5;
/** Each saved search costs two index queries when the Search screen opens. */
export const MAX_SAVED_SEARCH_COUNT = 10;

export const savedSearchSchema = z.object({
  query: searchQuerySchema,
  lastViewedAt: z.number(),
});
export type SavedSearch = z.infer<typeof savedSearchSchema>;

/** Equal for queries that match the same listings, whatever their wording and sort order. */
export const getQuerySignature = (query: SearchQuery): string => {
  const { text, ...filters } = resolveQuery({ ...query, sort: 'newest' });
  return JSON.stringify([extractStems(text).sort(), filters]);
};

export const findSavedSearch = (
  savedSearches: SavedSearch[],
  query: SearchQuery,
): SavedSearch | undefined => {
  const signature = getQuerySignature(query);
  return savedSearches.find(
    savedSearch => getQuerySignature(savedSearch.query) === signature,
  );
};

/** Puts `raw` first. It replaces an entry that differs only in case, accents or spacing. */
export const prependRecentSearch = (
  recentSearches: string[],
  raw: string,
): string[] => {
  const entry = raw.trim().replace(/\s+/g, ' ');
  const otherEntries = recentSearches.filter(
    recentSearch => foldText(recentSearch) !== foldText(entry),
  );
  return [entry, ...otherEntries].slice(0, MAX_RECENT_SEARCH_COUNT);
};
