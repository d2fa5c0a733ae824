import type { CategoryTerms } from '../categoryTerms';

export const ANIMALS_TERMS: CategoryTerms = {
  goods: 'pes, mačiatka',
  brands: 'Trixie',
  qualifiers: 'mačací',
};
