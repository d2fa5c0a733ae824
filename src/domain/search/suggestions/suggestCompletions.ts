import { foldText } from '../../text/foldText';
import { extractStems } from '../matching/extractStems';
import { STOP_WORDS } from '../matching/stopWords';
import { getLexicon } from './lexicon';

const HALF_TYPED_WORD = /[a-z]{2}$/;
/** How many trailing words may start a name; a longer match ranks higher. */
const TRAILING_WORD_COUNTS = [3, 2, 1];

const completeTrailingWords = (
  words: string[],
  wordCount: number,
): string[] => {
  const prefix = foldText(words.slice(-wordCount).join(' '));
  return [...getLexicon().spellings]
    .filter(([folded]) => folded.startsWith(prefix))
    .map(([, spelling]) => [...words.slice(0, -wordCount), spelling].join(' '));
};

/**
 * Returns up to `limit` whole queries that complete the last word of
 * `rawQuery`, most common goods first. No two of them run the same search.
 */
export const suggestCompletions = (
  rawQuery: string,
  limit: number,
): string[] => {
  const words = rawQuery.trimStart().split(/\s+/);
  const lastWord = foldText(words[words.length - 1] ?? '');
  const endsWithStopWord = words.length > 1 && STOP_WORDS.has(lastWord);
  if (!HALF_TYPED_WORD.test(lastWord) || endsWithStopWord) {
    return [];
  }
  const candidates = TRAILING_WORD_COUNTS.filter(
    wordCount => wordCount <= words.length,
  ).flatMap(wordCount => completeTrailingWords(words, wordCount));
  const completionsByStems = new Map<string, string>();
  for (const candidate of candidates) {
    const key = extractStems(candidate).join(' ');
    completionsByStems.set(key, completionsByStems.get(key) ?? candidate);
  }
  const typedQuery = words.join(' ').toLowerCase();
  return [...completionsByStems.values()]
    .filter(completion => completion.toLowerCase() !== typedQuery)
    .slice(0, limit);
};
