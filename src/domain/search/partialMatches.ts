import type { Listing } from '../models/listing';
import type { SearchCriteria } from '../models/search';
import type { ListingIndex } from '../repository/ListingIndex';
import { extractStems } from './matching/extractStems';
import { INITIAL_CURSOR, searchTier } from './plan/searchTier';
import { parseTitleSubject } from './titleSubject';

export interface PartialMatch {
  /** The words that the listings do have, as typed. */
  words: string;
  listings: Listing[];
}

const MAX_WORD_COUNT = 6;
const MAX_GROUP_COUNT = 3;
const GROUP_SIZE = 6;
const GROUP_READ_BUDGET = 30;

/** A name with its number attached ("iphone13") counts as two words. */
const ATTACHED_NUMBER = /([a-z]{3})(\d)/gi;
/** A number with its unit ("128 GB") counts as one. */
const WORD = /\d+ (?:gb|tb|cm|mm|kg|kw)(?!\S)|(?:\d,\d|[^\s,;])+/gi;

const splitTypedWords = (text: string): string[] =>
  (text.replace(ATTACHED_NUMBER, '$1 $2').match(WORD) ?? []).filter(
    word => extractStems(word).length > 0,
  );

/**
 * Lists the phrases to try, in groups of falling length: all words but one,
 * pairs, single words. Each keeps a noun: "červený" alone helps nobody.
 */
const listPhraseLevels = (text: string): string[][] => {
  const words = splitTypedWords(text).slice(0, MAX_WORD_COUNT);
  const nouns = words.filter(word => parseTitleSubject(word).nouns.length > 0);
  const requiredWords = nouns.length > 0 ? nouns : words;
  const [headWord = ''] = requiredWords;
  const subsetLevels = [
    words.map(omitted => words.filter(word => word !== omitted)).reverse(),
    words
      .map(kept => words.filter(word => [headWord, kept].includes(word)))
      .filter(pair => pair.length > 1),
    requiredWords.map(word => [word]),
  ];

  const getSignature = (phrase: string): string =>
    extractStems(phrase).sort().join(' ');
  const seenSignatures = new Set([getSignature(text), '']);
  const isFirstOccurrence = (phrase: string): boolean => {
    const signature = getSignature(phrase);
    const isSeen = seenSignatures.has(signature);
    seenSignatures.add(signature);
    return !isSeen;
  };
  return subsetLevels.map(subsets =>
    subsets
      .filter(subset => subset.some(word => requiredWords.includes(word)))
      .sort(
        (left, right) =>
          Number(right.includes(headWord)) - Number(left.includes(headWord)),
      )
      .map(subset => subset.join(' '))
      .filter(isFirstOccurrence),
  );
};

const searchPhrase = async (
  index: ListingIndex,
  criteria: SearchCriteria,
  words: string,
): Promise<PartialMatch> => {
  const { matches } = await searchTier(
    index,
    {
      criteria,
      stems: extractStems(words),
      pageSize: GROUP_SIZE,
      readBudget: GROUP_READ_BUDGET,
    },
    INITIAL_CURSOR,
  );
  return { words, listings: matches };
};

/** Keeps each listing in its first group, and drops groups left empty. */
const removeDuplicates = (groups: PartialMatch[]): PartialMatch[] => {
  const seenIds = new Set<string>();
  return groups.flatMap(({ words, listings }) => {
    const unseen = listings.filter(listing => !seenIds.has(listing.id));
    unseen.forEach(listing => seenIds.add(listing.id));
    return unseen.length > 0 ? [{ words, listings: unseen }] : [];
  });
};

/**
 * For a search without results: finds the listings whose titles have as many of
 * its words as possible. Every other filter stays, above all the price ceiling.
 */
export const findPartialMatches = async (
  index: ListingIndex,
  criteria: SearchCriteria,
): Promise<PartialMatch[]> => {
  for (const phrases of listPhraseLevels(criteria.text)) {
    const groups = removeDuplicates(
      await Promise.all(
        phrases.map(phrase => searchPhrase(index, criteria, phrase)),
      ),
    );
    if (groups.length > 0) {
      return groups.slice(0, MAX_GROUP_COUNT);
    }
  }
  return [];
};
