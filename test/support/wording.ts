import fc from 'fast-check';

import { foldText } from '../../src/domain/text/foldText';
import { readCases } from './readCases';

/** Splits `text` the way the `keep`, `drop` and `titleHas` lists are written. */
export const splitFoldedWords = (text: string): string[] =>
  foldText(text).match(/[a-z0-9]+/g) ?? [];

const queries = ['queries.jsonl', 'queries-extended.jsonl']
  .flatMap(fileName => readCases<{ query: string }>(fileName))
  .map(({ query }) => query);

/** Random sequences of the cases' queries and of their single words. */
export const queryArbitrary: fc.Arbitrary<string> = fc
  .array(
    fc.oneof(
      fc.constantFrom(...queries),
      fc.constantFrom(...queries.flatMap(query => query.split(' '))),
    ),
    { maxLength: 6 },
  )
  .map(pieces => pieces.join(' '));
