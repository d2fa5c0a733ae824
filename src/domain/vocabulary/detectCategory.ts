import type { Category } from '../models/listing';
import { readClauses, type Clause } from './readClauses';
import type { Term } from './vocabulary';

interface CategoryOverride {
  category: Category;
  /** The categories whose goods move to `category`. */
  sources: Category[];
  /** Whether a brand is enough, besides a qualifier or a purpose. */
  acceptsBrand: boolean;
}

/** In order of precedence: "detská lyžiarska bunda" is kids, not sport. */
const OVERRIDES: CategoryOverride[] = [
  {
    category: 'animals',
    sources: ['electronics', 'furniture', 'fashion', 'sport', 'kids'],
    acceptsBrand: true,
  },
  {
    category: 'kids',
    sources: ['furniture', 'fashion', 'autoMoto', 'sport', 'realEstate'],
    acceptsBrand: true,
  },
  {
    category: 'autoMoto',
    sources: ['electronics', 'furniture', 'fashion', 'sport'],
    acceptsBrand: true,
  },
  {
    category: 'sport',
    sources: ['furniture', 'fashion', 'autoMoto'],
    acceptsBrand: false,
  },
  {
    category: 'electronics',
    sources: ['fashion', 'autoMoto'],
    acceptsBrand: true,
  },
];

const findOverride = (
  goods: Term,
  { subjectTerms, purposeTerms }: Clause,
): CategoryOverride | undefined =>
  OVERRIDES.find(({ category, sources, acceptsBrand }) => {
    const evidence = [
      ...subjectTerms.filter(
        ({ kind }) =>
          kind === 'qualifiers' || (acceptsBrand && kind === 'brands'),
      ),
      // A property stays one whoever it suits: "byt pre rodinu s deťmi".
      ...(goods.category === 'realEstate' ? [] : purposeTerms),
    ];
    return (
      sources.includes(goods.category) &&
      evidence.some(term => term.category === category)
    );
  });

const findSharedCategory = (terms: Term[]): Category | null => {
  const category = terms[0]?.category ?? null;
  return terms.every(term => term.category === category) ? category : null;
};

const detectClauseCategory = (clause: Clause): Category | null => {
  const goods = clause.subjectTerms.find(({ kind }) => kind === 'goods');
  if (goods) {
    return findOverride(goods, clause)?.category ?? goods.category;
  }
  // An accessory is listed with what it is for ("kryt na iPhone"), but a thing
  // for a house or a garden is no property.
  const purposeTerms = clause.purposeTerms.filter(
    ({ category }) => category !== 'realEstate',
  );
  return findSharedCategory([...clause.subjectTerms, ...purposeTerms]);
};

/**
 * Returns the category of the thing that `text` (a title or a seller's
 * sentences) offers, or null when the vocabulary does not settle it. The first
 * clause that names something decides.
 */
export const detectCategory = (text: string): Category | null =>
  readClauses(text)
    .map(detectClauseCategory)
    .find(category => category !== null) ?? null;
