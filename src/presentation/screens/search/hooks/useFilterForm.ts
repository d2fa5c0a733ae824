import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import {
  filterFormSchema,
  type FilterFormValues,
  getFilterFormValues,
} from '../../../../domain/search/state/filterForm';
import type { SearchFilters } from '../../../../domain/search/state/searchQuery';

export type FilterForm = UseFormReturn<
  FilterFormValues,
  unknown,
  SearchFilters
>;

export const useFilterForm = (initialFilters: SearchFilters): FilterForm =>
  useForm({
    resolver: zodResolver(filterFormSchema),
    defaultValues: getFilterFormValues(initialFilters),
  });
