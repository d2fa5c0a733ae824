import type { Category, Condition } from '../../models/listing';
import type { ParsedQuery } from '../../models/search';
import { formatPriceText } from '../../wording/formatPriceText';

const CATEGORY_PHRASES: Record<Category, string> = {
  electronics: 'elektronika',
  furniture: 'nábytok',
  fashion: 'móda',
  autoMoto: 'auto-moto',
  sport: 'šport',
  kids: 'detské veci',
  animals: 'zvieratá',
  realEstate: 'nehnuteľnosti',
};

const CONDITION_PHRASES: Record<Condition, string> = {
  new: 'nepoužité',
  likeNew: 'zánovné',
  used: 'použité',
  forParts: 'na diely',
};

/** Words `query` in Slovak phrases that `parseQuery` reads as the same filters. */
export const formatQuery = (query: ParsedQuery): string =>
  [
    query.category !== null && CATEGORY_PHRASES[query.category],
    query.text,
    query.condition !== null && CONDITION_PHRASES[query.condition],
    query.freeOnly && 'zadarmo',
    query.minPriceCents !== null &&
      `od ${formatPriceText(query.minPriceCents)} €`,
    query.maxPriceCents !== null &&
      `do ${formatPriceText(query.maxPriceCents)} €`,
    query.town !== null && `okolie ${query.town}`,
    query.radiusKm !== null && `+${query.radiusKm} km`,
  ]
    .filter(Boolean)
    .join(' ');
