import type { ParsedQuery } from '../models/search';
import type { QueryFilters } from './query/meaning';
import {
  formatSegment,
  isText,
  joinPieces,
  splitQuery,
  type Segment,
} from './query/splitQuery';
import { joinTokens } from '../wording/tokenize';

export const EMPTY_QUERY: ParsedQuery = {
  text: '',
  category: null,
  minPriceCents: null,
  maxPriceCents: null,
  condition: null,
  freeOnly: false,
  town: null,
  radiusKm: null,
};

const getSearchText = (segment: Segment): string => {
  if (segment.meaning === 'quotedText') {
    return ` ${joinTokens(segment.tokens.slice(1, -1))} `;
  }
  return segment.meaning === 'text' ? formatSegment(segment) : ' ';
};

/** The first mention of a filter wins: "Bratislava Ružinov" is Bratislava. */
const mergeFilters = (segments: Segment[]): QueryFilters =>
  segments.reduce<QueryFilters>(
    (filters, { meaning }) =>
      isText(meaning) ? filters : { ...meaning, ...filters },
    {},
  );

const orderPriceBounds = (query: ParsedQuery): ParsedQuery => {
  const { minPriceCents, maxPriceCents } = query;
  return minPriceCents !== null &&
    maxPriceCents !== null &&
    minPriceCents > maxPriceCents
    ? { ...query, minPriceCents: maxPriceCents, maxPriceCents: minPriceCents }
    : query;
};

/**
 * Reads the filters from a query in Slovak, Czech or English. Words between
 * Slovak quotation marks („…“) are always search text.
 */
export const parseQuery = (raw: string): ParsedQuery => {
  const segments = splitQuery(raw);
  return orderPriceBounds({
    ...EMPTY_QUERY,
    ...mergeFilters(segments),
    text: joinPieces(segments.map(getSearchText)),
  });
};
