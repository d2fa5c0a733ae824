import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Listing } from '../../../../domain/models/listing';
import { Typography } from '../../../components/common/Typography';
import { ListingCard } from '../../../components/listings/ListingCard';
import { CARD_GAP, GUTTER } from '../../../theme/metrics';
import { useSimilarListings } from '../hooks/useSimilarListings';

export const SimilarRail = ({ listing }: { listing: Listing }): ReactNode => {
  const { t } = useTranslation('listing');
  const similarListings = useSimilarListings(listing);
  if (similarListings.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <Typography variant="title" role="heading">
        {t('similar')}
      </Typography>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.rail}
        contentContainerStyle={styles.cards}
      >
        {similarListings.map(similarListing => (
          <View key={similarListing.id} style={styles.card}>
            <ListingCard listing={similarListing} />
          </View>
        ))}
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  section: { gap: 10, marginTop: 4 },
  rail: { marginHorizontal: -GUTTER },
  cards: { gap: CARD_GAP, paddingHorizontal: GUTTER },
  card: { width: 156 },
});
