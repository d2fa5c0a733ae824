import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findEffectiveCorrection } from '../../../../domain/search/state/findEffectiveCorrection';
import {
  findRelaxations,
  type Relaxation,
} from '../../../../domain/search/state/relaxations';
import { type SearchFilters } from '../../../../domain/search/state/searchQuery';
import { Button } from '../../../components/common/Button';
import { useServices } from '../../../context/ServicesContext';
import { LISTING_LISTS_KEY } from '../../../hooks/useSearchPages';
import { formatEuros } from '../../../i18n/formatListing';
import { useOrigin } from '../../../store/locationStore';
import { GUTTER } from '../../../theme/metrics';
import { formatSearchPart } from '../formatSearchPart';
import type { ResolvedSearch } from '../hooks/useResolvedSearch';
import type { SearchDispatch } from '../hooks/useSearchState';

interface Props {
  search: ResolvedSearch;
  dispatch: SearchDispatch;
}

const formatCorrectedWords = (raw: string, correction: string): string => {
  const typedWords = raw.split(/\s+/);
  return correction
    .split(/\s+/)
    .filter(word => !typedWords.includes(word))
    .join(' ');
};

/** For a search without results: buttons that correct a word or relax a filter. */
export const SuggestedChanges = ({
  search: { query, resolvedQuery, criteria },
  dispatch,
}: Props): ReactNode => {
  const { t } = useTranslation('search');
  const { listingIndex } = useServices().repositories;
  const userOrigin = useOrigin();
  const { data: correction = null } = useQuery({
    queryKey: [LISTING_LISTS_KEY, 'correction', query.raw],
    queryFn: () => findEffectiveCorrection(listingIndex, query.raw),
  });
  const { data: relaxations = [], isLoading } = useQuery({
    queryKey: [
      LISTING_LISTS_KEY,
      'relaxations',
      resolvedQuery,
      criteria.origin,
    ],
    queryFn: () => findRelaxations(listingIndex, resolvedQuery, userOrigin),
  });
  const widerRadiusKm =
    relaxations.find(({ part }) => part === 'area')?.changes.radiusKm ?? null;
  const otherRelaxations = relaxations.filter(({ part }) => part !== 'area');

  const applyChanges = (changes: Partial<SearchFilters>): void =>
    dispatch({ type: 'changeFilters', changes });

  const formatRelaxation = ({ part, changes }: Relaxation): string => {
    if (part === 'allFilters') {
      return t('empty.removeAllFilters');
    }
    return changes.maxPriceCents
      ? t('empty.raiseMaxPrice', { price: formatEuros(changes.maxPriceCents) })
      : t('empty.removeFilter', {
          label: formatSearchPart(resolvedQuery, part),
        });
  };

  return (
    <View style={styles.actions}>
      {correction !== null && (
        <Button
          label={t('empty.correction', {
            correction: formatCorrectedWords(query.raw, correction),
          })}
          icon="spellcheck"
          onPress={() => dispatch({ type: 'submitText', raw: correction })}
        />
      )}
      {criteria.radiusKm !== null && (
        <Button
          label={
            widerRadiusKm === null
              ? t('empty.widenNationwide')
              : t('empty.widenRadius', { radiusKm: widerRadiusKm })
          }
          icon="map-marker-radius-outline"
          variant={correction === null ? 'primary' : 'tinted'}
          isLoading={isLoading}
          onPress={() => applyChanges({ radiusKm: widerRadiusKm })}
        />
      )}
      {otherRelaxations.map(relaxation => (
        <Button
          key={relaxation.part}
          label={formatRelaxation(relaxation)}
          variant="tinted"
          onPress={() => applyChanges(relaxation.changes)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  actions: {
    gap: 8,
    marginTop: -12,
    paddingHorizontal: GUTTER,
    paddingBottom: 8,
  },
});
