import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Listing } from '../../../../domain/models/listing';
import { findPartialMatches } from '../../../../domain/search/partialMatches';
import { getPreviewText } from '../../../../domain/search/state/incompleteInput';
import { sampleMatches } from '../../../../domain/search/state/sampleMatches';
import type { GridSection } from '../../../components/listings/CardGrid';
import { useServices } from '../../../context/ServicesContext';
import { LISTING_LISTS_KEY } from '../../../hooks/useSearchPages';
import type { ResolvedSearch } from './useResolvedSearch';
import type { SearchResults } from './useSearchResults';

const PREVIEW_SIZE_PER_TIER = 4;

/** Returns the matches, or labelled substitutes that keep every filter when there are none. */
export const useResultSections = (
  { criteria, query }: ResolvedSearch,
  { outcome, titleMatches, descriptionMatches }: SearchResults,
): GridSection<Listing>[] => {
  const { t } = useTranslation('search');
  const { listingIndex } = useServices().repositories;

  const previewText =
    outcome === 'incompleteInput' ? getPreviewText(query.raw) : null;
  const previewCriteria =
    previewText === null ? null : { ...criteria, text: previewText };
  const { data: previewMatches } = useQuery({
    queryKey: [LISTING_LISTS_KEY, 'searchPreview', previewCriteria],
    queryFn: previewCriteria
      ? () =>
          sampleMatches(listingIndex, previewCriteria, PREVIEW_SIZE_PER_TIER)
      : skipToken,
  });
  const { data: partialMatches } = useQuery({
    queryKey: [LISTING_LISTS_KEY, 'partialMatches', criteria],
    queryFn: () => findPartialMatches(listingIndex, criteria),
    enabled: outcome === 'nothingFound',
  });

  return useMemo(() => {
    if (previewMatches) {
      const title = t('results.preview', { words: previewText });
      return [{ title, items: previewMatches }];
    }
    if (outcome === 'nothingFound' && partialMatches) {
      return partialMatches.map(({ words, listings }) => ({
        title: t('results.partialMatches', { words }),
        items: listings,
      }));
    }
    const descriptionTitle = t(
      titleMatches.length > 0
        ? 'results.descriptionMatches'
        : 'results.onlyDescriptionMatches',
    );
    return [
      { items: titleMatches },
      { title: descriptionTitle, items: descriptionMatches },
    ];
  }, [
    t,
    outcome,
    titleMatches,
    descriptionMatches,
    previewText,
    previewMatches,
    partialMatches,
  ]);
};
