import type { Listing } from '../../models/listing';
import { DEFAULT_PAGE_SIZE } from '../plan/searchListings';
import type { SearchPage } from '../plan/searchPage';

/**
 * - `incomplete`: no page yet, or a short one, so the next loads at once.
 * - `hasMore`: the next page loads on scroll.
 * - `stoppedEarly`: the next page loads on request.
 * - `complete`: there is no next page.
 */
export type PagingStatus =
  'incomplete' | 'hasMore' | 'stoppedEarly' | 'complete';

export interface PageSummary {
  titleMatches: Listing[];
  descriptionMatches: Listing[];
  matchCount: number;
  pagingStatus: PagingStatus;
}

const getPagingStatus = (lastPage: SearchPage | undefined): PagingStatus => {
  if (!lastPage) {
    return 'incomplete';
  }
  if (lastPage.nextCursor === null) {
    return 'complete';
  }
  if (lastPage.stoppedEarly) {
    return 'stoppedEarly';
  }
  const matchCount =
    lastPage.titleMatches.length + lastPage.descriptionMatches.length;
  return matchCount < DEFAULT_PAGE_SIZE ? 'incomplete' : 'hasMore';
};

export const summarizePages = (pages: SearchPage[]): PageSummary => {
  const titleMatches = pages.flatMap(page => page.titleMatches);
  const descriptionMatches = pages.flatMap(page => page.descriptionMatches);
  return {
    titleMatches,
    descriptionMatches,
    matchCount: titleMatches.length + descriptionMatches.length,
    pagingStatus: getPagingStatus(pages[pages.length - 1]),
  };
};
