import {
  buildPhraseIndex,
  findPhraseAt,
  type Phrase,
  type PhraseIndex,
} from './phraseIndex';
import { splitContentWords } from './splitContentWords';
import { stem } from './stem';
import { listSynonymGroups } from './synonymGroups';

/** Synonyms with their canonical stems, keyed by stems or by exact words. */
interface SynonymIndexes {
  stemmed: PhraseIndex<string[]>;
  exact: PhraseIndex<string[]>;
}

const buildSynonymIndexes = (): SynonymIndexes => {
  const stemmed: Phrase<string[]>[] = [];
  const exact: Phrase<string[]>[] = [];
  for (const { canonicalName, synonyms } of listSynonymGroups()) {
    const value = splitContentWords(canonicalName).map(stem);
    for (const { name, isExact } of synonyms) {
      const words = splitContentWords(name);
      if (isExact) {
        exact.push({ tokens: words, value });
      } else {
        stemmed.push({ tokens: words.map(stem), value });
      }
    }
  }
  return { stemmed: buildPhraseIndex(stemmed), exact: buildPhraseIndex(exact) };
};

let synonymIndexes: SynonymIndexes | undefined;

const MAX_CACHED_WORDS = 100_000;
const stemCache = new Map<string, string>();

/** Listings repeat their words, and a lookup costs a fraction of `stem`. */
const getCachedStem = (word: string): string => {
  let wordStem = stemCache.get(word);
  if (wordStem === undefined) {
    if (stemCache.size >= MAX_CACHED_WORDS) {
      stemCache.clear();
    }
    wordStem = stem(word);
    stemCache.set(word, wordStem);
  }
  return wordStem;
};

/** Returns the longest synonym that starts at `words[index]`. */
const findSynonymAt = (
  words: string[],
  stems: string[],
  index: number,
): Phrase<string[]> | undefined => {
  synonymIndexes ??= buildSynonymIndexes();
  const stemmed = findPhraseAt(synonymIndexes.stemmed, stems, index);
  const exact = findPhraseAt(synonymIndexes.exact, words, index);
  return exact && exact.tokens.length > (stemmed?.tokens.length ?? 0)
    ? exact
    : stemmed;
};

/**
 * Returns the unique canonical stems of `text` in order of appearance. Listings
 * and queries both pass through it, so a change to its output needs a new
 * search index version.
 */
export const extractStems = (text: string): string[] => {
  const words = splitContentWords(text);
  const stems = words.map(getCachedStem);
  const canonicalStems = new Set<string>();
  let nextIndex = 0;
  stems.forEach((wordStem, index) => {
    if (index < nextIndex) {
      return;
    }
    const synonym = findSynonymAt(words, stems, index);
    if (synonym) {
      synonym.value.forEach(canonicalStem => canonicalStems.add(canonicalStem));
      nextIndex = index + synonym.tokens.length;
    } else {
      canonicalStems.add(wordStem);
    }
  });
  return [...canonicalStems];
};
