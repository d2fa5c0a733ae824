import {
  getTokenText,
  isAttached,
  isCapitalized,
  isLineStart,
  tokenize,
  type Token,
} from '../../wording/tokenize';
import { matchTownName } from '../../wording/townNameIndex';

/** The tokens between two punctuation marks or line breaks. */
export type Clause = Token[];

export interface SellerClauses {
  clauses: Clause[];
  /** The first of `clauses` that names the item. */
  titleClause: Clause | null;
}

const SEPARATORS = [',', '.', ';', '!', '?', '(', ')', '|', '•', '…'];

/** Abbreviations whose full stop never ends a sentence. */
const ABBREVIATIONS = new Set(
  'vel velk c r zn cca max min okr tel os pov orig dr st izb mes kat'.split(
    ' ',
  ),
);

const isAbbreviationStop = (tokens: Token[], index: number): boolean => {
  const word = getTokenText(tokens, index - 1);
  if (word === 'tis' || word === 'mil') {
    return (
      !isCapitalized(tokens[index + 1]) ||
      getTokenText(tokens, index + 1) === 'eur'
    );
  }
  const isInitial =
    /^[a-z]$/.test(word) && tokens[index - 2]?.kind !== 'number';
  const continuesAbbreviation =
    isAttached(tokens, index + 1) || getTokenText(tokens, index - 2) === '.';
  const startsTownName =
    (matchTownName(tokens, index - 1)?.endIndex ?? 0) > index;
  return (
    ABBREVIATIONS.has(word) ||
    (isInitial && continuesAbbreviation) ||
    startsTownName
  );
};

const isSeparator = (tokens: Token[], index: number): boolean => {
  const symbol = getTokenText(tokens, index);
  if (symbol === '-') {
    const isSpaced =
      !isAttached(tokens, index) && !isAttached(tokens, index + 1);
    // "cena - 50 €" and "100 - 150 €" stay whole.
    return isSpaced && tokens[index + 1]?.kind !== 'number';
  }
  const startsDashSuffix =
    tokens[index - 1]?.kind === 'number' &&
    getTokenText(tokens, index + 1) === '-' &&
    isAttached(tokens, index + 1);
  return (
    SEPARATORS.includes(symbol) &&
    !startsDashSuffix &&
    !(symbol === '.' && isAbbreviationStop(tokens, index))
  );
};

export const splitClauses = (text: string): Clause[] => {
  const tokens = tokenize(text);
  let clause: Clause = [];
  const clauses = [clause];
  tokens.forEach((token, index) => {
    const endsClause = isSeparator(tokens, index);
    if (
      endsClause ||
      (isLineStart(tokens, index) && getTokenText(tokens, index - 1) !== ':')
    ) {
      clause = [];
      clauses.push(clause);
    }
    // The opening parenthesis stays, and marks its clause as a side note.
    if (!endsClause || token.text === '(') {
      clause.push(token);
    }
  });
  return clauses.filter(clauseTokens => clauseTokens.length > 0);
};
