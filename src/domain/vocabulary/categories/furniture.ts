import type { CategoryTerms } from '../categoryTerms';

export const FURNITURE_TERMS: CategoryTerms = {
  goods: 'gauč, posteľ, stôl, desk',
  brands: 'IKEA',
  qualifiers: 'jedálenský',
};
