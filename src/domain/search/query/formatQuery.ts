import type { Category, Condition } from '../../models/listing';
import type { ParsedQuery } from '../../models/search';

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

const formatEuros = (cents: number): string =>
  `${(cents / 100).toFixed(2).replace('.00', '').replace('.', ',')} €`;

/** Words `query` in Slovak phrases that `parseQuery` reads as the same filters. */
export const formatQuery = (query: ParsedQuery): string =>
  [
    query.category !== null && CATEGORY_PHRASES[query.category],
    query.text,
    query.condition !== null && CONDITION_PHRASES[query.condition],
    query.freeOnly && 'zadarmo',
    query.minPriceCents !== null && `od ${formatEuros(query.minPriceCents)}`,
    query.maxPriceCents !== null && `do ${formatEuros(query.maxPriceCents)}`,
    query.town !== null && `okolie ${query.town}`,
    query.radiusKm !== null && `+${query.radiusKm} km`,
  ]
    .filter(Boolean)
    .join(' ');
