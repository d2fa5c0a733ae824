import type { Category } from '../models/listing';
import { readClauses, type Clause } from './readClauses';
import type { Term } from './vocabulary';

/** Lists the categories whose goods move to `category`, by kind of evidence. */
interface CategoryOverride {
  category: Category;
  /** A qualifier ("detský bicykel") or a purpose ("rádio do auta"). */
  byContext: Category[];
  /** A brand: "sedačky BMW". */
  byBrand: Category[];
}

/** In order of precedence: "detská lyžiarska bunda" is kids, not sport. */
const OVERRIDES: CategoryOverride[] = [
  {
    category: 'animals',
    byContext: ['electronics', 'furniture', 'fashion', 'sport', 'kids'],
    byBrand: ['furniture', 'fashion', 'kids'],
  },
  {
    category: 'kids',
    byContext: ['furniture', 'fashion', 'autoMoto', 'sport'],
    byBrand: [
      'furniture',
      'fashion',
      'autoMoto',
      'sport',
      'animals',
      'realEstate',
    ],
  },
  {
    category: 'autoMoto',
    byContext: ['electronics', 'furniture', 'fashion', 'sport'],
    byBrand: ['electronics', 'furniture', 'fashion'],
  },
  {
    category: 'sport',
    byContext: ['furniture', 'fashion', 'autoMoto'],
    byBrand: ['autoMoto'],
  },
  { category: 'electronics', byContext: ['fashion'], byBrand: ['fashion'] },
];

const applyOverrides = (
  goodsCategory: Category,
  { subjectTerms, purposeTerms }: Clause,
): Category => {
  const brands = subjectTerms.filter(({ kind }) => kind === 'brands');
  const qualifiers = subjectTerms.filter(({ kind }) => kind === 'qualifiers');
  const override = OVERRIDES.find(({ category, byContext, byBrand }) =>
    [
      ...(byContext.includes(goodsCategory)
        ? [...qualifiers, ...purposeTerms]
        : []),
      ...(byBrand.includes(goodsCategory) ? brands : []),
    ].some(term => term.category === category),
  );
  return override?.category ?? goodsCategory;
};

/** Returns the terms that hint at the category of goods with an unknown name. */
const listHints = ({ subjectTerms, purposeTerms }: Clause): Term[] => [
  ...subjectTerms,
  // An accessory is listed with what it is for ("kryt na iPhone"), but a thing
  // for a house or a garden is no property.
  ...purposeTerms.filter(({ category }) => category !== 'realEstate'),
];

/** A lone qualifier may be small talk ("deti vyrástli"), so it comes last. */
const findDecidingClause = (clauses: Clause[]): Clause | undefined =>
  clauses.find(clause =>
    listHints(clause).some(({ kind }) => kind !== 'qualifiers'),
  ) ?? clauses.find(clause => listHints(clause).length > 0);

/**
 * Returns the category of the thing that `text` (a title or a seller's
 * sentences) offers, or null when the vocabulary does not settle it.
 */
export const detectCategory = (text: string): Category | null => {
  const clause = findDecidingClause(readClauses(text));
  if (!clause) {
    return null;
  }
  const goods = clause.subjectTerms.find(({ kind }) => kind === 'goods');
  if (goods) {
    return goods.category && applyOverrides(goods.category, clause);
  }
  const [category = null, ...otherCategories] = new Set(
    listHints(clause).map(term => term.category),
  );
  return otherCategories.length === 0 ? category : null;
};
