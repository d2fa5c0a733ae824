import { extractStems } from '../search/matching/extractStems';
import {
  buildPhraseIndex,
  findPhraseAt,
  type PhraseIndex,
} from '../search/matching/phraseIndex';
import { foldText } from '../text/foldText';
import { listTerms, type Term } from './vocabulary';

/** The vocabulary terms of one clause, by their grammatical role. */
export interface Clause {
  /** Terms before the first preposition: "klietka" in "klietka pre papagája". */
  subjectTerms: Term[];
  /** Terms that say what the subject is for: "papagája". */
  purposeTerms: Term[];
}

const CLAUSE_BOUNDARY = /[,.](?!\d)|[!?;:\n(+]|\s[-–]\s/;
/** Phrases about the offer or its reason: "na predaj", "vypratávam byt". */
const OFFER_PHRASE =
  /\b(?:(?:na|k|do) (?:predaj|prodej|prenaj|pronaj|adopci)\w*|for (?:sale|rent|free)|za (?:odvoz|odber)|do dobrych ruk|(?:z dovodu|vypratav\w+|prerabam\w*|rekonstruujem\w*) \w+)\b/g;
/** Words that fold or stem like goods: "doma" (at home), "môže byť" (may be). */
const HOMOGRAPH = /\b(?:doma|domov|(?:moze|mozu|musi|ma|mal[aio]?|by) byt)\b/g;
/** Measures whose words are also brands or purposes: "125 ccm", "pre 3 osoby". */
const MEASURE = /\b(?:\d+ ?(?:ccm|hp)|pre \d+ osob\w*)\b/g;
const PREPOSITION =
  / (na|do|pre|k|ku|for|s|so|z|zo|v|vo|od|po|pod|nad|pri|za|bez|with|in|from|vratane)(?= )/;
const PURPOSE_PREPOSITIONS = new Set(['na', 'do', 'pre', 'k', 'ku', 'for']);

let termIndex: PhraseIndex<Term> | undefined;

const getTermIndex = (): PhraseIndex<Term> =>
  (termIndex ??= buildPhraseIndex(
    listTerms().map(term => ({ tokens: extractStems(term.text), value: term })),
  ));

/** Returns the terms that start before `stems[endIndex]`. */
const findTerms = (stems: string[], endIndex = stems.length): Term[] => {
  const terms: Term[] = [];
  let index = 0;
  while (index < endIndex) {
    const phrase = findPhraseAt(getTermIndex(), stems, index);
    if (phrase) {
      terms.push(phrase.value);
    }
    index += phrase?.tokens.length ?? 1;
  }
  return terms;
};

const readClause = (clauseText: string): Clause => {
  // The captured prepositions alternate with their complements.
  const [subject = '', ...parts] = clauseText.split(PREPOSITION);
  return {
    // A term may run on past the preposition: "kôš na bielizeň".
    subjectTerms: findTerms(
      extractStems(clauseText),
      extractStems(subject).length,
    ),
    purposeTerms: parts
      .filter((_, index) => PURPOSE_PREPOSITIONS.has(parts[index - 1] ?? ''))
      .flatMap(complement => findTerms(extractStems(complement))),
  };
};

export const readClauses = (text: string): Clause[] =>
  foldText(text)
    .replace(OFFER_PHRASE, ' ')
    .replace(HOMOGRAPH, ' ')
    .replace(MEASURE, ' ')
    .split(CLAUSE_BOUNDARY)
    .map(readClause);
