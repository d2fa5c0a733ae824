import type { CategoryTerms } from '../categoryTerms';

export const AUTO_MOTO_TERMS: CategoryTerms = {
  goods: 'auto, pneumatiky',
  brands: 'Octavia',
  qualifiers: 'moto',
};
