import { z } from 'zod';

import { getPriceError, parsePrice } from '../../posting/parsePrice';
import { formatPriceText } from '../../wording/formatPriceText';
import {
  isPriceRangeInverted,
  type SearchFilters,
  searchFiltersSchema,
} from './searchQuery';

export const GIVEAWAY_MODES = [
  'pricedOnly',
  'includeFree',
  'freeOnly',
] as const;
type GiveawayMode = (typeof GIVEAWAY_MODES)[number];

const priceTextSchema = z
  .string()
  .refine(
    text => getPriceError(text) !== 'notANumber',
    'search:validation.notANumber',
  )
  .refine(
    text => getPriceError(text) !== 'tooHigh',
    'search:validation.tooHigh',
  );

/** An empty price is no bound, and so is a minimum of 0. */
export const filterFormSchema = searchFiltersSchema
  .pick({ category: true, condition: true, town: true, radiusKm: true })
  .extend({
    giveawayMode: z.enum(GIVEAWAY_MODES),
    minPrice: priceTextSchema,
    maxPrice: priceTextSchema.refine(
      text => getPriceError(text) !== 'tooLow',
      'search:validation.tooLow',
    ),
  })
  .transform(
    ({ giveawayMode, minPrice, maxPrice, ...filters }): SearchFilters => ({
      ...filters,
      minPriceCents: parsePrice(minPrice),
      maxPriceCents: parsePrice(maxPrice),
      freeOnly: giveawayMode === 'freeOnly',
      includeFree: giveawayMode === 'includeFree',
    }),
  )
  .refine(filters => !isPriceRangeInverted(filters), {
    message: 'search:validation.invertedRange',
    path: ['minPrice'],
  });
export type FilterFormValues = z.input<typeof filterFormSchema>;

const formatPriceBound = (cents: number | null): string =>
  cents === null ? '' : formatPriceText(cents);

export const getGiveawayMode = (filters: SearchFilters): GiveawayMode => {
  if (filters.freeOnly) {
    return 'freeOnly';
  }
  return filters.includeFree ? 'includeFree' : 'pricedOnly';
};

export const getFilterFormValues = (
  filters: SearchFilters,
): FilterFormValues => ({
  category: filters.category,
  condition: filters.condition,
  town: filters.town,
  radiusKm: filters.radiusKm,
  giveawayMode: getGiveawayMode(filters),
  minPrice: formatPriceBound(filters.minPriceCents),
  maxPrice: formatPriceBound(filters.maxPriceCents),
});
