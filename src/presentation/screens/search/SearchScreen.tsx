import type { ReactNode } from 'react';
import { z } from 'zod';

import { createQuery } from '../../../domain/search/state/searchQuery';
import type { ScreenProps } from '../../navigation/routes';
import { SearchView } from './components/SearchView';
import { getSectionFilters, SECTIONS } from './sectionFilters';

/** A link can carry any params. Invalid ones are ignored. */
const paramsSchema = z.object({
  q: z.string().catch(''),
  section: z.enum(SECTIONS).optional().catch(undefined),
});

export const SearchScreen = ({ route }: ScreenProps<'Search'>): ReactNode => {
  const { q: raw, section } = paramsSchema.parse(route.params ?? {});
  return (
    <SearchView
      // A link that arrives while the screen is open starts a new search.
      key={`${section}/${raw}`}
      initialQuery={createQuery(raw, section && getSectionFilters(section))}
    />
  );
};
