import type { Category } from '../../models/listing';
import type { SearchCriteria } from '../../models/search';
import { extractStems } from '../matching/extractStems';

/** Pair keys grow quadratically: 12 stems give 66 pairs. */
const MAX_TITLE_STEM_COUNT = 12;

export const ALL_LISTINGS_KEY = '#all';
export const GIVEAWAY_KEY = '#free';

export const getCategoryKey = (category: Category): string => `#${category}`;

/** The key of a stem that occurs in the title or in the description. */
export const getFullTextKey = (stem: string): string => `~${stem}`;

/** The key of one title stem, or of a pair in either order. */
export const getTitleKey = (stems: string[]): string =>
  [...stems].sort().join('+');

export const extractTitleStems = (title: string): string[] =>
  extractStems(title).slice(0, MAX_TITLE_STEM_COUNT);

/** Without word statistics, length is the best estimate of a stem's rarity. */
export const sortLongestFirst = (stems: string[]): string[] =>
  [...stems].sort((left, right) => right.length - left.length);

/** Returns the most selective key that every title match has. */
export const selectTitleTierKey = (
  stems: string[],
  { freeOnly, category }: SearchCriteria,
): string => {
  if (stems.length > 0) {
    return getTitleKey(sortLongestFirst(stems).slice(0, 2));
  }
  if (freeOnly) {
    return GIVEAWAY_KEY;
  }
  return category ? getCategoryKey(category) : ALL_LISTINGS_KEY;
};
