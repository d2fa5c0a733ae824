import type { ParsedQuery } from '../../models/search';
import { EMPTY_QUERY, parseQuery } from '../parseQuery';
import { formatQuery } from './formatQuery';
import { CLOSING_QUOTE, OPENING_QUOTE } from './readMeaning';
import {
  formatSegment,
  isText,
  joinPieces,
  splitQuery,
  type Segment,
} from './splitQuery';
import { IGNORED } from './meaning';

const FIELDS_BY_PART = {
  text: 'text',
  category: 'category',
  minPrice: 'minPriceCents',
  maxPrice: 'maxPriceCents',
  condition: 'condition',
  freeOnly: 'freeOnly',
  town: 'town',
  radius: 'radiusKm',
} as const;

export type QueryPart = keyof typeof FIELDS_BY_PART;

const removeField = (segment: Segment, field: keyof ParsedQuery): string => {
  const { meaning } = segment;
  if (isText(meaning)) {
    return field === 'text' ? ' ' : formatSegment(segment);
  }
  // A range sets two fields, and the other one is worded anew.
  return field in meaning
    ? ` ${formatQuery({ ...EMPTY_QUERY, ...meaning, [field]: EMPTY_QUERY[field] })} `
    : formatSegment(segment);
};

const parsesAs = (raw: string, expected: ParsedQuery): boolean => {
  const actual = parseQuery(raw);
  return Object.values(FIELDS_BY_PART).every(
    field => actual[field] === expected[field],
  );
};

const removeStrayCommas = (raw: string): string =>
  raw.replace(/(?: ?,)+ /g, ', ').replace(/^[, ]+|[, ]+$/g, '');

/**
 * Rewrites `raw` so that `part` is gone and every other part parses the same.
 * The typed words are kept, unless closing the gap would change their meaning
 * ("max nový 90"): then the query is reworded, with its text quoted if needed.
 */
export const removeQueryPart = (raw: string, part: QueryPart): string => {
  const field = FIELDS_BY_PART[part];
  const expected = { ...parseQuery(raw), [field]: EMPTY_QUERY[field] };
  const segments = splitQuery(raw);
  const rewriteSegments = (keptSegments: Segment[]): string =>
    removeStrayCommas(
      joinPieces(keptSegments.map(segment => removeField(segment, field))),
    );
  const candidates = [
    raw,
    rewriteSegments(segments),
    rewriteSegments(segments.filter(segment => segment.meaning !== IGNORED)),
    formatQuery(expected),
  ];
  return (
    candidates.find(candidate => parsesAs(candidate, expected)) ??
    formatQuery({
      ...expected,
      text: OPENING_QUOTE + expected.text + CLOSING_QUOTE,
    })
  );
};
