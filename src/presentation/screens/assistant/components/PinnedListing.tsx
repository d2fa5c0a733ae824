import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Listing } from '../../../../domain/models/listing';
import { IconButton } from '../../../components/common/IconButton';
import { Typography } from '../../../components/common/Typography';
import { ListingRow } from '../../../components/listings/ListingRow';
import { formatPrice } from '../../../i18n/formatListing';
import { GUTTER, RADIUS } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/useTheme';

interface Props {
  listing: Listing;
  onUnpin(): void;
}

export const PinnedListing = ({ listing, onUnpin }: Props): ReactNode => {
  const { t } = useTranslation('assistant');
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <ListingRow
        listingId={listing.id}
        title={listing.title}
        coverPhotoId={listing.photoIds[0]}
        style={styles.row}
      >
        <Typography variant="bodyStrong" color="primary">
          {formatPrice(listing.priceCents)}
        </Typography>
      </ListingRow>
      <IconButton icon="close" label={t('unpin')} onPress={onUnpin} />
    </View>
  );
};

const useStyles = createStylesHook(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: GUTTER,
    marginBottom: 4,
    padding: 8,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  row: { flex: 1 },
}));
