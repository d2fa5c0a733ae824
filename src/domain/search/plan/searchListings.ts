import type { Listing } from '../../models/listing';
import type { SearchCriteria } from '../../models/search';
import type { ListingIndex } from '../../repository/ListingIndex';
import { extractStems } from '../matching/extractStems';
import type { SearchCursor, SearchPage } from './searchPage';
import { INITIAL_CURSOR, searchTier, type TierSearch } from './searchTier';

export const DEFAULT_PAGE_SIZE = 20;

/** Several common words could otherwise cost thousands of reads a page. */
export const DESCRIPTION_READ_BUDGET = 150;

type PageSearch = Omit<TierSearch, 'readBudget'>;

const appendIds = (ids: string[], listings: Listing[]): string[] => [
  ...ids,
  ...listings.map(listing => listing.id),
];

const readDescriptionPage = async (
  index: ListingIndex,
  search: PageSearch,
  cursor: SearchCursor,
): Promise<SearchPage> => {
  const { matches, nextState } = await searchTier(
    index,
    { ...search, readBudget: DESCRIPTION_READ_BUDGET },
    cursor,
  );
  return {
    titleMatches: [],
    descriptionMatches: matches,
    nextCursor: nextState && {
      tier: 'description',
      state: nextState,
      returnedIds: appendIds(cursor.returnedIds, matches),
    },
    stoppedEarly: nextState !== null && matches.length < search.pageSize,
  };
};

const readTitlePage = async (
  index: ListingIndex,
  search: PageSearch,
  cursor: SearchCursor,
): Promise<SearchPage> => {
  const { matches, nextState } = await searchTier(
    index,
    { ...search, readBudget: Infinity },
    cursor,
  );
  const isLastPage = nextState === null && search.stems.length === 0;
  return {
    titleMatches: matches,
    descriptionMatches: [],
    nextCursor: isLastPage
      ? null
      : {
          tier: nextState ? 'title' : 'description',
          state: nextState,
          returnedIds: appendIds(cursor.returnedIds, matches),
        },
    stoppedEarly: false,
  };
};

/**
 * Returns the page at `cursor`: all title matches come first, then the listings
 * that have the words only with their description. Without `criteria.origin`,
 * the radius is ignored and `nearest` sorts by newest.
 */
export const searchListings = async (
  index: ListingIndex,
  criteria: SearchCriteria,
  cursor: SearchCursor | null,
  pageSize: number = DEFAULT_PAGE_SIZE,
): Promise<SearchPage> => {
  const stems = criteria.text ? extractStems(criteria.text) : [];
  const search = { criteria, stems, pageSize };
  if (cursor?.tier === 'description') {
    return readDescriptionPage(index, search, cursor);
  }
  const page = await readTitlePage(index, search, cursor ?? INITIAL_CURSOR);
  return page.titleMatches.length === 0 && page.nextCursor
    ? readDescriptionPage(index, search, page.nextCursor)
    : page;
};
