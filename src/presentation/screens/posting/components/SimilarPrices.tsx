import { skipToken, useQuery } from '@tanstack/react-query';
import { memo, type ReactNode, useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  findSimilarListings,
  summarizePrices,
} from '../../../../domain/search/similarListings';
import { Icon } from '../../../components/common/Icon';
import { Typography } from '../../../components/common/Typography';
import { useServices } from '../../../context/ServicesContext';
import { formatEuros } from '../../../i18n/formatListing';
import type { ListingForm } from '../hooks/useListingForm';

interface Props {
  control: ListingForm['control'];
  listingId: string;
}

const SAMPLE_SIZE = 12;
const TITLE_DEBOUNCE_MS = 600;

export const SimilarPrices = memo(
  ({ control, listingId }: Props): ReactNode => {
    const { t } = useTranslation('posting');
    const { listingIndex } = useServices().repositories;
    const [typedTitle, category, isGiveaway] = useWatch({
      control,
      name: ['title', 'category', 'isGiveaway'],
    });
    const [title, setTitle] = useState(typedTitle);
    useEffect(() => {
      const timer = setTimeout(() => setTitle(typedTitle), TITLE_DEBOUNCE_MS);
      return () => clearTimeout(timer);
    }, [typedTitle]);

    const { data: summary } = useQuery({
      queryKey: ['similarPrices', title, category, listingId],
      queryFn:
        category && !isGiveaway
          ? () =>
              findSimilarListings(
                listingIndex,
                { title, category, excludedId: listingId },
                SAMPLE_SIZE,
              ).then(summarizePrices)
          : skipToken,
    });
    if (!summary || isGiveaway) {
      return null;
    }
    const bounds = new Set([summary.minPriceCents, summary.maxPriceCents]);
    return (
      <View style={styles.row}>
        <Icon name="tag-multiple-outline" size={16} color="textSecondary" />
        <Typography variant="note" color="textSecondary" style={styles.text}>
          {t('similarPrices', {
            count: summary.count,
            range: [...bounds].map(formatEuros).join(' – '),
          })}
        </Typography>
      </View>
    );
  },
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: -8 },
  text: { flex: 1 },
});
