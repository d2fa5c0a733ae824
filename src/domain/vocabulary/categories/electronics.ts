import type { CategoryTerms } from '../categoryTerms';

export const ELECTRONICS_TERMS: CategoryTerms = {
  goods: 'iPhone, notebook, televízor, práčka',
  brands: 'Samsung',
  qualifiers: 'herný',
};
