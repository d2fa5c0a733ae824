import { CATEGORIES, type Category } from '../models/listing';
import { ANIMALS_TERMS } from './categories/animals';
import { AUTO_MOTO_TERMS } from './categories/autoMoto';
import { ELECTRONICS_TERMS } from './categories/electronics';
import { FASHION_TERMS } from './categories/fashion';
import { FURNITURE_TERMS } from './categories/furniture';
import { KIDS_TERMS } from './categories/kids';
import { REAL_ESTATE_TERMS } from './categories/realEstate';
import { SPORT_TERMS } from './categories/sport';
import { UNCATEGORIZED_GOODS } from './categories/uncategorized';
import { splitTerms, type CategoryTerms } from './categoryTerms';

export type TermKind = keyof CategoryTerms;

export interface Term {
  text: string;
  category: Category | null;
  kind: TermKind;
  /** Index in its list; lower is more common. */
  rank: number;
}

const TERM_KINDS: TermKind[] = ['goods', 'brands', 'qualifiers'];

const TERMS_BY_CATEGORY: Record<Category, CategoryTerms> = {
  electronics: ELECTRONICS_TERMS,
  furniture: FURNITURE_TERMS,
  fashion: FASHION_TERMS,
  autoMoto: AUTO_MOTO_TERMS,
  sport: SPORT_TERMS,
  kids: KIDS_TERMS,
  animals: ANIMALS_TERMS,
  realEstate: REAL_ESTATE_TERMS,
};

const parseTerms = (
  termList: string,
  category: Category | null,
  kind: TermKind,
): Term[] =>
  splitTerms(termList).map((text, rank) => ({ text, category, kind, rank }));

/** Parses the whole vocabulary. Callers cache what they build from it. */
export const listTerms = (): Term[] => [
  ...CATEGORIES.flatMap(category =>
    TERM_KINDS.flatMap(kind =>
      parseTerms(TERMS_BY_CATEGORY[category][kind], category, kind),
    ),
  ),
  ...parseTerms(UNCATEGORIZED_GOODS, null, 'goods'),
];
