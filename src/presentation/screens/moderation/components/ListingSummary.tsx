import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Listing } from '../../../../domain/models/listing';
import { Icon } from '../../../components/common/Icon';
import { PhotoImage } from '../../../components/common/PhotoImage';
import { SpringPressable } from '../../../components/common/SpringPressable';
import { Typography } from '../../../components/common/Typography';
import { formatPrice, formatStatus } from '../../../i18n/formatListing';
import { RADIUS } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/useTheme';

export const ListingSummary = ({
  listing,
}: {
  listing: Listing;
}): ReactNode => {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <SpringPressable
      style={styles.row}
      onPress={() =>
        navigation.navigate('ListingDetail', { listingId: listing.id })
      }
    >
      <PhotoImage photoId={listing.photoIds[0]} style={styles.photo} />
      <View style={styles.texts}>
        <Typography variant="bodyStrong" numberOfLines={2}>
          {listing.title}
        </Typography>
        <Typography variant="note" color="textSecondary">
          {`${formatPrice(listing.priceCents)} · ${formatStatus(listing)}`}
        </Typography>
      </View>
      <Icon name="chevron-right" color="textSecondary" />
    </SpringPressable>
  );
};

const useStyles = createStylesHook(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  photo: {
    width: 56,
    height: 56,
    borderRadius: RADIUS.input,
    backgroundColor: colors.skeleton,
  },
  texts: { flex: 1 },
}));
