/** One category's vocabulary. Each field is a comma-separated list of terms. */
export interface CategoryTerms {
  /** Things that are sold, most common first. */
  goods: string;
  /** Makes and models that belong to this category alone. */
  brands: string;
  /** Words that tie other goods to this category: "detský", "lyžiarsky". */
  qualifiers: string;
}

export const splitTerms = (termList: string): string[] =>
  termList.split(',').map(term => term.trim().replace(/\s+/g, ' '));
