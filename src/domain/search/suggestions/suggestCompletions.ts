import { foldText } from '../../text/foldText';
import { detectCategory } from '../../vocabulary/detectCategory';
import { extractStems } from '../matching/extractStems';
import { STOP_WORDS } from '../matching/stopWords';
import { canFollowText } from './canFollowText';
import { getLexicon } from './lexicon';

const HALF_TYPED_WORD = /[a-z]{2}$/;
/** A town or "ako nový". */
const HALF_TYPED_FILTER = /\s(?:v|vo|pri|okolie|in|near|ako|like)\s+\S+$/;
/** How many trailing words may start a phrase; a longer match ranks higher. */
const PHRASE_WORD_COUNTS = [3, 2];
/** A shorter prefix of a later word is completed only as part of a phrase. */
const MIN_LATER_PREFIX_LENGTH = 3;

const findSpellings = (typedWords: string[]): string[] => {
  const prefix = foldText(typedWords.join(' '));
  return [...getLexicon().spellings]
    .filter(([folded]) => folded.startsWith(prefix))
    .map(([, spelling]) => spelling);
};

const isCompleteWord = (word: string): boolean =>
  STOP_WORDS.has(word) || getLexicon().spellings.has(word);

const completePhrase = (words: string[]): string[] =>
  PHRASE_WORD_COUNTS.filter(wordCount => wordCount <= words.length).flatMap(
    wordCount =>
      findSpellings(words.slice(-wordCount)).map(spelling =>
        [...words.slice(0, -wordCount), spelling].join(' '),
      ),
  );

/** Prefers the category of the words before: "ikea ko" is a "komoda". */
const completeLastWord = (words: string[]): string[] => {
  const lastWord = words[words.length - 1] ?? '';
  const leadingText = words.slice(0, -1).join(' ');
  if (leadingText === '') {
    return findSpellings([lastWord]);
  }
  if (
    lastWord.length < MIN_LATER_PREFIX_LENGTH ||
    isCompleteWord(foldText(lastWord))
  ) {
    return [];
  }
  const spellings = findSpellings([lastWord]).filter(spelling =>
    canFollowText(leadingText, spelling),
  );
  const category = detectCategory(leadingText);
  const preferred = spellings.filter(
    spelling => category !== null && detectCategory(spelling) === category,
  );
  return [...new Set([...preferred, ...spellings])].map(
    spelling => `${leadingText} ${spelling}`,
  );
};

/**
 * Returns up to `limit` whole queries that complete the last word of
 * `rawQuery`, most common goods first. No two of them run the same search.
 */
export const suggestCompletions = (
  rawQuery: string,
  limit: number,
): string[] => {
  const foldedQuery = foldText(rawQuery);
  if (
    !HALF_TYPED_WORD.test(foldedQuery) ||
    HALF_TYPED_FILTER.test(foldedQuery)
  ) {
    return [];
  }
  const words = rawQuery.trim().split(/\s+/);
  const completionsByStems = new Map<string, string>();
  for (const candidate of [
    ...completePhrase(words),
    ...completeLastWord(words),
  ]) {
    const key = extractStems(candidate).join(' ');
    completionsByStems.set(key, completionsByStems.get(key) ?? candidate);
  }
  const typedQuery = words.join(' ').toLowerCase();
  return [...completionsByStems.values()]
    .filter(completion => completion.toLowerCase() !== typedQuery)
    .slice(0, limit);
};
