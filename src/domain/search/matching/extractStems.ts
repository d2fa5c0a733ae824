import {
  buildPhraseIndex,
  findPhraseAt,
  type PhraseIndex,
} from './phraseIndex';
import { splitContentWords } from './splitContentWords';
import { stem } from './stem';
import { listSynonymGroups } from './synonymGroups';

const stemContentWords = (text: string): string[] =>
  splitContentWords(text).map(stem);

let synonymIndex: PhraseIndex<string[]> | undefined;

const getSynonymIndex = (): PhraseIndex<string[]> =>
  (synonymIndex ??= buildPhraseIndex(
    listSynonymGroups().flatMap(([canonicalName = '', ...synonyms]) => {
      const canonicalStems = stemContentWords(canonicalName);
      return synonyms.map(synonym => ({
        stems: stemContentWords(synonym),
        value: canonicalStems,
      }));
    }),
  ));

/**
 * Returns the unique canonical stems of `text` in order of appearance. Listings
 * and queries both pass through it, so a change to its output needs a new
 * search index version.
 */
export const extractStems = (text: string): string[] => {
  const stems = stemContentWords(text);
  const canonicalStems = new Set<string>();
  let nextIndex = 0;
  stems.forEach((wordStem, index) => {
    if (index < nextIndex) {
      return;
    }
    const synonym = findPhraseAt(getSynonymIndex(), stems, index);
    if (synonym) {
      synonym.value.forEach(canonicalStem => canonicalStems.add(canonicalStem));
      nextIndex = index + synonym.stems.length;
    } else {
      canonicalStems.add(wordStem);
    }
  });
  return [...canonicalStems];
};
