import type { Condition } from '../../models/listing';
import { findValues } from '../../wording/findMatches';
import { createPhraseReader } from '../../wording/phraseReader';
import { readCondition } from '../../wording/readCondition';
import { readTown } from '../../wording/readTown';
import { getTokenText, type Match } from '../../wording/tokenize';
import type { Clause, SellerClauses } from './splitClauses';
import { findTitleStart } from './findTitle';

/** When several are mentioned: "ako nový, nosený raz" is like new. */
const PRECEDENCE: Condition[] = ['forParts', 'likeNew', 'used', 'new'];

/** Statements that only a seller makes; a query never has them. */
const readStatement = createPhraseReader({
  forParts: `nejde|neda zapnut|nastartovat, neda sa zapnut|nastartovat,
    nezapina|nezapne|nestartuje, does not work`,
  likeNew: `pouzivan*|nosen*|jazden* minimalne|malo, pouzit*|pouzivan*|nosen*|obut* par krat,
    na sebe raz|dvakrat, raz|dvakrat na sebe`,
  used: 'pouzival|pouzivala|pouzivali, po jednom|dvoch|1|2 dietati|detoch',
  none: `bez znamok|stop pouzivania|nosenia, ziadne znamky|stopy pouzivania,
    nie|nebol|nebola|nikdy|not poskoden*|buran*|havarovan*|rozbit*|nov*|new,
    nie je|su poskoden*|pokazen*|rozbit*|nov*|buran*,
    kupovan*|kupen*|kupil|kupila|kupili|kupe|kupy|kupujem|mam|mame|za|cena|bought nov*|new,
    kupil|kupila|kupili|dostal|dostala|dostali som|sme nov*,
    kupil|kupila|kupili som|sme si nov*,
    stal|stala|stali|stoji nov*, kupovan*|kupen* ako nov*`,
});

const WORDS_AFTER_PREDICATE = new Set(
  'v s so a aj len iba este za z na bez cena in with'.split(' '),
);
const ADJECTIVES_OF_PARTS =
  /^(?:nov|new|poskoden|rozbit|pokazen|nefunkcn|broken|stars)/;

/** True for "nová batéria" and "poškodený obal", which describe a part. */
const describesPart = (
  clause: Clause,
  index: number,
  endIndex: number,
): boolean => {
  if (
    !ADJECTIVES_OF_PARTS.test(getTokenText(clause, endIndex - 1)) ||
    ['ako', 'jako', 'like'].includes(getTokenText(clause, endIndex - 2))
  ) {
    return false;
  }
  const precedesNoun =
    clause[endIndex]?.kind === 'word' &&
    !WORDS_AFTER_PREDICATE.has(getTokenText(clause, endIndex)) &&
    !readCondition(clause, endIndex) &&
    !readTown(clause, endIndex);
  // "batéria je nová"
  const followsSubject =
    index > 1 && ['je', 'su'].includes(getTokenText(clause, index - 1));
  return precedesNoun || followsSubject;
};

const readItemCondition = (
  clause: Clause,
  index: number,
  itemIndex: number | null,
): Match<Condition | null> | null => {
  const town = readTown(clause, index);
  if (town) {
    return { value: null, endIndex: town.endIndex };
  }
  const statement = readStatement(clause, index);
  if (statement) {
    return {
      value: statement.value === 'none' ? null : statement.value,
      endIndex: statement.endIndex,
    };
  }
  const match = readCondition(clause, index);
  return match &&
    index !== itemIndex &&
    describesPart(clause, index, match.endIndex)
    ? { ...match, value: null }
    : match;
};

export const findCondition = ({
  clauses,
  titleClause,
}: SellerClauses): Condition | null => {
  const conditions = clauses.flatMap(clause => {
    const itemIndex = clause === titleClause ? findTitleStart(clause) : null;
    return findValues(clause, (tokens, index) =>
      readItemCondition(tokens, index, itemIndex),
    );
  });
  return PRECEDENCE.find(condition => conditions.includes(condition)) ?? null;
};
