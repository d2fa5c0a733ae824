import type { CategoryTerms } from '../categoryTerms';

export const SPORT_TERMS: CategoryTerms = {
  goods: 'bicykel, lyže',
  brands: 'Kellys',
  qualifiers: 'lyžiarsky',
};
