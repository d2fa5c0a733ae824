import type { CategoryTerms } from '../categoryTerms';

export const FASHION_TERMS: CategoryTerms = {
  goods: 'bunda, tenisky',
  brands: 'Zara',
  qualifiers: 'dámsky',
};
