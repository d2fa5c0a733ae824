import type { Category, Condition, Listing } from '../../domain/models/listing';
import type { Position } from '../../domain/models/place';
import { getDistanceKm } from '../../domain/places/distance';
import { getLanguage, i18n } from './i18n';

const NO_BREAK_SPACE = '\u00a0';
const THOUSANDS_BOUNDARY = /\B(?=(\d{3})+$)/g;

/** Formats 150000 as "1 500 €" and 2550 as "25,50 €". */
export const formatEuros = (cents: number): string => {
  const euros = String(Math.trunc(cents / 100)).replace(
    THOUSANDS_BOUNDARY,
    NO_BREAK_SPACE,
  );
  const separator = getLanguage() === 'sk' ? ',' : '.';
  const fraction =
    cents % 100 === 0 ? '' : separator + String(cents % 100).padStart(2, '0');
  return `${euros}${fraction}${NO_BREAK_SPACE}€`;
};

export const formatPrice = (priceCents: number | null): string =>
  priceCents === null ? i18n.t('free') : formatEuros(priceCents);

/** Formats "Žilina · 8 km". Stored positions are rounded, so the minimum is 1 km. */
export const formatLocation = (
  listing: Pick<Listing, 'town' | 'lat' | 'lng'>,
  origin: Position | null,
): string => {
  if (!origin) {
    return listing.town;
  }
  const distanceKm = Math.max(1, Math.round(getDistanceKm(origin, listing)));
  return `${listing.town} · ${distanceKm}${NO_BREAK_SPACE}km`;
};

export const formatCondition = (
  condition: Condition,
  category: Category | null,
): string =>
  i18n.t(
    category === 'realEstate'
      ? `realEstateConditions.${condition}`
      : `conditions.${condition}`,
  );

export const formatStatus = ({
  status,
  isGiveaway,
}: Pick<Listing, 'status' | 'isGiveaway'>): string =>
  i18n.t(
    status === 'sold' && isGiveaway
      ? 'statuses.givenAway'
      : `statuses.${status}`,
  );
