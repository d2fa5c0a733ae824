import type { QueryInterpretation } from '../models/callables/interpretQuery';
import type { ParsedQuery } from '../models/search';

type PriceRange = Pick<ParsedQuery, 'minPriceCents' | 'maxPriceCents'>;
type Classification = Pick<ParsedQuery, 'category' | 'condition'>;

/** Returns null when the filled range is inverted or conflicts with `freeOnly`. */
const fillPriceRange = (
  parsed: ParsedQuery,
  interpretation: QueryInterpretation,
): PriceRange | null => {
  const minPriceCents = parsed.minPriceCents ?? interpretation.minPriceCents;
  const maxPriceCents = parsed.maxPriceCents ?? interpretation.maxPriceCents;
  const isInverted = (minPriceCents ?? 0) > (maxPriceCents ?? Infinity);
  return parsed.freeOnly || isInverted
    ? null
    : { minPriceCents, maxPriceCents };
};

/** Returns null for `animals` with a condition: those listings need not have one. */
const fillClassification = (
  parsed: ParsedQuery,
  interpretation: QueryInterpretation,
): Classification | null => {
  const category = parsed.category ?? interpretation.category;
  const condition = parsed.condition ?? interpretation.condition;
  return category === 'animals' && condition !== null
    ? null
    : { category, condition };
};

/**
 * Takes the text of `interpretation` and fills the empty fields of `parsed`.
 * Every parsed filter is kept, and a value that conflicts with one is ignored.
 */
export const mergeInterpretation = (
  parsed: ParsedQuery,
  interpretation: QueryInterpretation,
): ParsedQuery => ({
  ...parsed,
  ...fillPriceRange(parsed, interpretation),
  ...fillClassification(parsed, interpretation),
  text: interpretation.text.trim() || parsed.text,
  // A parsed radius without a town is centred on the user; a town would move it.
  town: parsed.town ?? (parsed.radiusKm === null ? interpretation.town : null),
});
