import type { CategoryTerms } from '../categoryTerms';

export const KIDS_TERMS: CategoryTerms = {
  goods: 'kočík, autosedačka',
  brands: 'Cybex',
  qualifiers: 'detský',
};
