import { foldText } from '../../text/foldText';
import { splitTerms } from '../../vocabulary/categoryTerms';
import { COMMON_WORDS } from '../../vocabulary/commonWords';
import {
  listTerms,
  type Term,
  type TermKind,
} from '../../vocabulary/vocabulary';
import { stem } from '../matching/stem';
import { listSynonymGroups } from '../matching/synonymGroups';

export interface Lexicon {
  /** Accented names and their single words by folded text, most common first. */
  spellings: ReadonlyMap<string, string>;
  stems: ReadonlySet<string>;
}

/** Added to a term's rank, so that the top goods precede the top brands. */
const RANK_OFFSETS: Record<TermKind, number> = {
  goods: 0,
  brands: 10,
  qualifiers: 20,
};

const getOverallRank = ({ rank, kind }: Term): number =>
  rank + RANK_OFFSETS[kind];

const buildLexicon = (): Lexicon => {
  const synonymGroups = listSynonymGroups();
  const names = [
    ...listTerms()
      .sort((first, second) => getOverallRank(first) - getOverallRank(second))
      .map(({ text }) => text),
    ...synonymGroups.map(({ canonicalName }) => canonicalName),
    ...splitTerms(COMMON_WORDS),
    ...synonymGroups.flatMap(({ synonyms }) =>
      synonyms.map(({ name }) => name),
    ),
  ];
  const words = names.flatMap(name => name.split(/[ -]/));
  const spellings = new Map<string, string>();
  for (const spelling of new Set([...names, ...words])) {
    const folded = foldText(spelling);
    spellings.set(folded, spellings.get(folded) ?? spelling);
  }
  return { spellings, stems: new Set(words.map(word => stem(foldText(word)))) };
};

let lexicon: Lexicon | undefined;

export const getLexicon = (): Lexicon => (lexicon ??= buildLexicon());
