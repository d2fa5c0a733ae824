import { findMatches, type Span } from '../../wording/findMatches';
import type { Reader } from '../../wording/phraseReader';
import {
  findCompoundEnd,
  isAbbreviation,
  isAlphanumeric,
  isAttached,
  isInsideCompound,
  joinTokens,
  tokenize,
  type Token,
} from '../../wording/tokenize';
import { IGNORED, type Meaning } from './meaning';
import { readConnector, readWordBeforeLetter } from './queryWords';
import { readMeaning } from './readMeaning';

export interface Segment {
  meaning: Meaning;
  tokens: Token[];
}

/** Connectors and symbols get their meaning from their neighbours. */
type Role = Meaning | 'connector' | 'symbol';

/** Symbols that end a name or a size: "S23+", '55"'. */
const NAME_SUFFIXES = ['+', '"', '%'];
/** Connectors that are dropped from the start of the text too. */
const LEADING_CONNECTORS = [
  'a',
  'an',
  'aj',
  'ale',
  'alebo',
  'len',
  'iba',
  'tak',
];

const isConnector = (tokens: Token[], index: number): boolean => {
  const isModelLetter =
    tokens[index]?.text.length === 1 &&
    index > 0 &&
    (isAbbreviation(tokens, index) ||
      readWordBeforeLetter(tokens, index - 1) !== null);
  return (
    readConnector(tokens, index) !== null &&
    !isInsideCompound(tokens, index + 1) &&
    !isModelLetter
  );
};

const readRole: Reader<Role> = (tokens, index) => {
  const match = readMeaning(tokens, index);
  if (match && !isInsideCompound(tokens, match.endIndex)) {
    return match;
  }
  if (!isAlphanumeric(tokens[index])) {
    return { value: 'symbol', endIndex: index + 1 };
  }
  return {
    value: isConnector(tokens, index) ? 'connector' : 'text',
    endIndex: findCompoundEnd(tokens, index),
  };
};

export const isText = (role: Role | undefined): role is 'text' | 'quotedText' =>
  role === 'text' || role === 'quotedText';

const resolveMeaning = (
  tokens: Token[],
  spans: Span<Role>[],
  span: Span<Role>,
): Meaning => {
  const spanIndex = spans.indexOf(span);
  const word = tokens[span.startIndex]?.text ?? '';
  const followsText = isText(spans[spanIndex - 1]?.value);
  if (span.value === 'symbol') {
    const joinsText =
      isAttached(tokens, span.endIndex) && isText(spans[spanIndex + 1]?.value);
    return followsText &&
      isAttached(tokens, span.startIndex) &&
      (joinsText || NAME_SUFFIXES.includes(word))
      ? 'text'
      : IGNORED;
  }
  if (span.value === 'connector') {
    const nextSpan = spans
      .slice(spanIndex)
      .find(({ value }) => value !== 'connector' && value !== 'symbol');
    return isText(nextSpan?.value) &&
      (followsText || !LEADING_CONNECTORS.includes(word))
      ? 'text'
      : IGNORED;
  }
  return span.value;
};

/** Splits `raw` into consecutive segments that cover all of its tokens. */
export const splitQuery = (raw: string): Segment[] => {
  const tokens = tokenize(raw);
  const spans = findMatches(tokens, readRole);
  return spans.map(span => ({
    meaning: resolveMeaning(tokens, spans, span),
    tokens: tokens.slice(span.startIndex, span.endIndex),
  }));
};

/** Returns the segment as typed, with a leading space where it had one. */
export const formatSegment = ({ tokens }: Segment): string =>
  (tokens[0]?.leadingSpace ? ' ' : '') + joinTokens(tokens);

export const joinPieces = (pieces: string[]): string =>
  pieces.join('').replace(/ +/g, ' ').trim();
