import { foldText } from '../../text/foldText';
import { splitTerms } from '../../vocabulary/categoryTerms';
import { COMMON_WORDS } from '../../vocabulary/commonWords';
import { listTerms, type TermKind } from '../../vocabulary/vocabulary';
import { stem } from '../matching/stem';
import {
  listSynonymGroups,
  type SynonymGroup,
} from '../matching/synonymGroups';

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

/** Added to a term's rank for its synonyms: "sedačka" trails "gauč". */
const SYNONYM_RANK_OFFSET = 15;

/** Returns the terms and their synonyms, most common first. */
const listRankedNames = (synonymGroups: SynonymGroup[]): string[] => {
  const synonymsByName = new Map(
    synonymGroups.map(group => [group.canonicalName, group.synonyms]),
  );
  return listTerms()
    .flatMap(term => {
      const rank = term.rank + RANK_OFFSETS[term.kind];
      const synonyms = synonymsByName.get(term.text) ?? [];
      return [
        { name: term.text, rank },
        ...synonyms.map(({ name }) => ({
          name,
          rank: rank + SYNONYM_RANK_OFFSET,
        })),
      ];
    })
    .sort((first, second) => first.rank - second.rank)
    .map(({ name }) => name);
};

const buildLexicon = (): Lexicon => {
  const synonymGroups = listSynonymGroups();
  const names = [
    ...listRankedNames(synonymGroups),
    ...splitTerms(COMMON_WORDS),
    ...synonymGroups.flatMap(({ canonicalName, synonyms }) => [
      canonicalName,
      ...synonyms.map(({ name }) => name),
    ]),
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
