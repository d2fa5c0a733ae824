import {
  CATEGORIES,
  type Category,
  type Condition,
  CONDITIONS,
  type ListingContent,
} from '../../models/listing';
import { extractStems } from '../matching/extractStems';
import { type Coordinates, getCoordinates } from './geometry';
import {
  ALL_LISTINGS_KEY,
  extractTitleStems,
  getCategoryKey,
  getFullTextKey,
  getTitleKey,
  GIVEAWAY_KEY,
  listPairKeys,
} from './searchKeys';

/**
 * Increment after a change to the stemmer, the synonyms, the keys or the order
 * of CATEGORIES or CONDITIONS. The backfill then rewrites older listings.
 */
export const SEARCH_VERSION = 1;

/** The `search` map of a public listing. Ranges drop null, so all are numbers. */
export interface SearchFields extends Coordinates {
  keys: string[];
  price: number;
  category: number;
  condition: number;
  version: number;
}

const NO_CONDITION_CODE = -1;

export const encodeCategory = (category: Category): number =>
  CATEGORIES.indexOf(category);

export const encodeCondition = (condition: Condition | null): number =>
  condition ? CONDITIONS.indexOf(condition) : NO_CONDITION_CODE;

export const extractFullTextStems = (listing: ListingContent): string[] => [
  ...new Set(
    [listing.title, listing.description].flatMap(text => extractStems(text)),
  ),
];

const buildTitleKeys = (stems: string[]): string[] => [
  ...stems.map(stem => getTitleKey([stem])),
  ...listPairKeys(stems),
];

export const buildSearchFields = (listing: ListingContent): SearchFields => ({
  keys: [
    ALL_LISTINGS_KEY,
    getCategoryKey(listing.category),
    ...(listing.isGiveaway ? [GIVEAWAY_KEY] : []),
    ...buildTitleKeys(extractTitleStems(listing.title)),
    ...extractFullTextStems(listing).map(getFullTextKey),
  ],
  price: listing.priceCents ?? 0,
  category: encodeCategory(listing.category),
  condition: encodeCondition(listing.condition),
  ...getCoordinates(listing),
  version: SEARCH_VERSION,
});
