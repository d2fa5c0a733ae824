import { CATEGORIES } from '../../../domain/models/listing';
import type {
  ResolvedQuery,
  SearchFilters,
} from '../../../domain/search/state/searchQuery';
import type { Section } from '../../theme/sections';

export const SECTIONS = [...CATEGORIES, 'giveaway'] as const;

export const getSectionFilters = (section: Section): Partial<SearchFilters> =>
  section === 'giveaway' ? { freeOnly: true } : { category: section };

/** A category is a section only while it is browsed without search text. */
export const getQuerySection = (query: ResolvedQuery): Section | null => {
  if (query.freeOnly) {
    return 'giveaway';
  }
  return query.text === '' ? query.category : null;
};
