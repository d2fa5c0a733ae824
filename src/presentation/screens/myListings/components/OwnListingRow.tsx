import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isEntryOfListing } from '../../../../domain/listings/applyPendingEntries';
import {
  isPublicStatus,
  type Listing,
} from '../../../../domain/models/listing';
import { Badge } from '../../../components/common/Badge';
import { IconButton } from '../../../components/common/IconButton';
import { PhotoImage } from '../../../components/common/PhotoImage';
import { SpringPressable } from '../../../components/common/SpringPressable';
import { Typography } from '../../../components/common/Typography';
import { getOutboxBadge } from '../../../components/listingDetail/outboxBadge';
import { getStatusBadge } from '../../../components/listings/ListingCard';
import { cacheListing } from '../../../hooks/useListing';
import { useOutboxEntries } from '../../../hooks/useOutboxEntries';
import { formatPrice } from '../../../i18n/formatListing';
import { formatAge } from '../../../i18n/formatTime';
import { GUTTER, RADIUS } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/useTheme';

interface Props {
  listing: Listing;
  onManage(listingId: string): void;
}

export const OwnListingRow = memo(({ listing, onManage }: Props): ReactNode => {
  const { t } = useTranslation('listing');
  const styles = useStyles();
  const navigation = useNavigation();
  const entries = useOutboxEntries(entry =>
    isEntryOfListing(entry, listing.id),
  );
  const badge = getOutboxBadge(entries) ?? getStatusBadge(listing);

  const openListing = (): void => {
    cacheListing(listing);
    navigation.navigate('ListingDetail', { listingId: listing.id });
  };

  return (
    <View testID="listing-card" style={styles.row}>
      <SpringPressable onPress={openListing} style={styles.summary}>
        <PhotoImage
          photoId={listing.photoIds[0]}
          style={[
            styles.photo,
            !isPublicStatus(listing.status) && styles.greyedOut,
          ]}
        />
        <View style={styles.texts}>
          <Typography variant="label" numberOfLines={2}>
            {listing.title}
          </Typography>
          <Typography variant="note" color="textSecondary">
            {`${formatPrice(listing.priceCents)} · ${formatAge(listing.createdAt)}`}
          </Typography>
          {badge && <Badge {...badge} style={styles.badge} />}
        </View>
      </SpringPressable>
      <IconButton
        icon="dots-horizontal"
        label={t('mine.manage', { title: listing.title })}
        disabled={entries.some(entry => entry.failure)}
        onPress={() => onManage(listing.id)}
      />
    </View>
  );
});

const useStyles = createStylesHook(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 6,
  },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  photo: {
    width: 76,
    height: 76,
    borderRadius: RADIUS.input,
    backgroundColor: colors.skeleton,
  },
  greyedOut: { opacity: 0.4 },
  texts: { flex: 1, gap: 2 },
  badge: { alignSelf: 'flex-start', marginTop: 2 },
}));
