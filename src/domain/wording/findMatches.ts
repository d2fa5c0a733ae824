import type { Reader } from './phraseReader';
import {
  findCompoundEnd,
  isInsideCompound,
  type Match,
  type Token,
} from './tokenize';

export interface Span<Value> extends Match<Value> {
  startIndex: number;
}

/** Returns the non-overlapping matches of `read` that cover whole words. */
export const findMatches = <Value>(
  tokens: Token[],
  read: Reader<Value>,
): Span<Value>[] => {
  const spans: Span<Value>[] = [];
  let index = 0;
  while (index < tokens.length) {
    const match = read(tokens, index);
    if (match && !isInsideCompound(tokens, match.endIndex)) {
      spans.push({ ...match, startIndex: index });
      index = match.endIndex;
    } else {
      index = findCompoundEnd(tokens, index);
    }
  }
  return spans;
};

export const findValues = <Value>(
  tokens: Token[],
  read: Reader<Value>,
): Value[] => findMatches(tokens, read).map(span => span.value);
