import type { CategoryTerms } from '../categoryTerms';

export const REAL_ESTATE_TERMS: CategoryTerms = {
  goods: 'byt, dom',
  brands: 'novostavba',
  qualifiers: 'izbový',
};
