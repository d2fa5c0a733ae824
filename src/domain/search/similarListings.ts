import { LIMITS } from '../models/limits';
import type { Category, Listing } from '../models/listing';
import { DEFAULT_CRITERIA } from '../models/search';
import type { ListingIndex } from '../repository/ListingIndex';
import { INITIAL_CURSOR, searchTier } from './plan/searchTier';
import { parseTitleSubject, type TitleSubject } from './titleSubject';

export interface SimilarityTarget {
  title: string;
  category: Category;
  excludedId?: string;
}

export interface PriceSummary {
  count: number;
  minPriceCents: number;
  medianPriceCents: number;
  maxPriceCents: number;
}

const MIN_SUMMARY_COUNT = 3;

/** Some listings with the right words turn out to be accessories. */
const READS_PER_RESULT = 2;

const countSharedStems = (left: TitleSubject, right: TitleSubject): number =>
  left.stems.filter(stem => right.stems.includes(stem)).length;

/** The Jaccard index of the two subjects' stems. */
const getSimilarity = (left: TitleSubject, right: TitleSubject): number => {
  const sharedCount = countSharedStems(left, right);
  return sharedCount / (left.stems.length + right.stems.length - sharedCount);
};

/** "BMW 320" has no noun, so its first stem stands for one. */
const getHeadStem = ({ nouns, stems }: TitleSubject): string =>
  nouns[0] ?? stems[0] ?? '';

const isSameKind = (left: TitleSubject, right: TitleSubject): boolean => {
  if (left.variant !== right.variant) {
    return false;
  }
  // Different heads can still agree: "Mobil iPhone 13" and "iPhone 13".
  const sharesHead =
    left.stems.includes(getHeadStem(right)) ||
    right.stems.includes(getHeadStem(left));
  return (
    getHeadStem(left) === getHeadStem(right) ||
    (sharesHead && countSharedStems(left, right) >= 2)
  );
};

const rankSameKind = (subject: TitleSubject, listings: Listing[]): Listing[] =>
  [...new Map(listings.map(listing => [listing.id, listing])).values()]
    .map(listing => ({ listing, other: parseTitleSubject(listing.title) }))
    .filter(({ other }) => isSameKind(subject, other))
    .sort(
      (left, right) =>
        getSimilarity(subject, right.other) -
          getSimilarity(subject, left.other) ||
        right.listing.createdAt - left.listing.createdAt,
    )
    .map(({ listing }) => listing);

/**
 * Returns priced listings of the same kind of thing, most similar first, in at
 * most two round trips. When enough of them also share the word beside the head
 * noun ("iPhone 13"), other models are left out, as they would skew the prices.
 */
export const findSimilarListings = async (
  index: ListingIndex,
  { title, category, excludedId }: SimilarityTarget,
  limit: number,
): Promise<Listing[]> => {
  const subject = parseTitleSubject(title);
  const headStem = getHeadStem(subject);
  if (!headStem) {
    return [];
  }
  const readCount = Math.min(
    limit * READS_PER_RESULT,
    LIMITS.maxListingQueryLimit,
  );
  const readListings = async (stems: string[]): Promise<Listing[]> => {
    const { matches } = await searchTier(
      index,
      {
        criteria: { ...DEFAULT_CRITERIA, category },
        stems,
        pageSize: readCount,
        readBudget: readCount,
      },
      INITIAL_CURSOR,
    );
    return matches.filter(listing => listing.id !== excludedId);
  };

  const headIndex = subject.stems.indexOf(headStem);
  const qualifier =
    subject.stems[headIndex + 1] ?? subject.stems[headIndex - 1];
  const closest = qualifier
    ? rankSameKind(subject, await readListings([headStem, qualifier]))
    : [];
  if (closest.length >= MIN_SUMMARY_COUNT) {
    return closest.slice(0, limit);
  }
  const broader = await Promise.all(
    [headStem, ...subject.nouns.slice(1, 2)].map(stem => readListings([stem])),
  );
  return rankSameKind(subject, [...closest, ...broader.flat()]).slice(0, limit);
};

/** Returns null for fewer than three priced listings. */
export const summarizePrices = (listings: Listing[]): PriceSummary | null => {
  const prices = listings
    .flatMap(listing => listing.priceCents ?? [])
    .sort((left, right) => left - right);
  if (prices.length < MIN_SUMMARY_COUNT) {
    return null;
  }
  const middleIndex = (prices.length - 1) / 2;
  const lowerMedian = prices[Math.floor(middleIndex)] ?? 0;
  const upperMedian = prices[Math.ceil(middleIndex)] ?? 0;
  return {
    count: prices.length,
    minPriceCents: Math.min(...prices),
    medianPriceCents: Math.round((lowerMedian + upperMedian) / 2),
    maxPriceCents: Math.max(...prices),
  };
};
