import type { Category } from '../../models/listing';
import type { SearchCriteria } from '../../models/search';
import { extractStems } from '../matching/extractStems';

/** Pair keys grow quadratically: 12 stems give 66 pairs. */
const MAX_TITLE_STEM_COUNT = 12;

/** Bounds the count queries of one search: 5 stems give 10 pairs. */
const MAX_QUERY_KEY_STEM_COUNT = 5;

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

export const listPairKeys = (stems: string[]): string[] =>
  stems.flatMap((stem, index) =>
    stems.slice(index + 1).map(other => getTitleKey([stem, other])),
  );

/** Without word statistics, length is the best estimate of a stem's rarity. */
export const selectLongestStems = (stems: string[]): string[] =>
  [...stems]
    .sort((left, right) => right.length - left.length)
    .slice(0, MAX_QUERY_KEY_STEM_COUNT);

/** Lists keys that every title match has, the probably rarest first. */
export const listTitleTierKeys = (
  stems: string[],
  { freeOnly, category }: SearchCriteria,
): string[] => {
  if (stems.length > 1) {
    return listPairKeys(selectLongestStems(stems));
  }
  if (stems.length === 1) {
    return [getTitleKey(stems)];
  }
  if (freeOnly) {
    return [GIVEAWAY_KEY];
  }
  return [category ? getCategoryKey(category) : ALL_LISTINGS_KEY];
};

/** Lists keys that every description match has, the probably rarest first. */
export const listDescriptionTierKeys = (stems: string[]): string[] =>
  selectLongestStems(stems).map(getFullTextKey);
