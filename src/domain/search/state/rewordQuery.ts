import type { QueryInterpretation } from '../../models/callables/interpretQuery';
import type { ParsedQuery } from '../../models/search';
import { mergeInterpretation } from '../mergeInterpretation';
import { parseQuery } from '../parseQuery';
import { formatQuery } from '../query/formatQuery';
import { CLOSING_QUOTE, OPENING_QUOTE } from '../query/readMeaning';
import { listChangedParts } from './searchParts';
import {
  resolveQuery,
  type SearchFilters,
  type SearchQuery,
} from './searchQuery';

/** A worded filter overrides a selected one, so the model must not fill those fields. */
const omitSelectedFields = (
  interpretation: QueryInterpretation,
  selected: SearchFilters,
): QueryInterpretation => ({
  ...interpretation,
  ...(selected.category !== null && { category: null }),
  ...(selected.condition !== null && { condition: null }),
  ...(selected.minPriceCents !== null && { minPriceCents: null }),
  ...(selected.maxPriceCents !== null && { maxPriceCents: null }),
  ...((selected.town !== null || selected.radiusKm !== null) && { town: null }),
});

/** Quotes the text when it would parse as a filter, such as a higher price ceiling. */
const formatUnambiguousQuery = (query: ParsedQuery): string => {
  const raw = formatQuery(query);
  if (JSON.stringify(parseQuery(raw)) === JSON.stringify(query)) {
    return raw;
  }
  const text = query.text.replaceAll(CLOSING_QUOTE, '');
  return formatQuery({ ...query, text: OPENING_QUOTE + text + CLOSING_QUOTE });
};

/**
 * Returns the wording of `query` merged with `interpretation`, or null when
 * that changes nothing or leaves no searchable word.
 */
export const rewordQuery = (
  query: SearchQuery,
  interpretation: QueryInterpretation,
): string | null => {
  const raw = formatUnambiguousQuery(
    mergeInterpretation(
      parseQuery(query.raw),
      omitSelectedFields(interpretation, query.selectedFilters),
    ),
  );
  const reworded = resolveQuery({ ...query, raw });
  const isChanged = listChangedParts(resolveQuery(query), reworded).length > 0;
  return isChanged && reworded.text !== '' ? raw : null;
};
