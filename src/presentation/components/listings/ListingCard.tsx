import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Listing } from '../../../domain/models/listing';
import type { Position } from '../../../domain/models/place';
import { cacheListing } from '../../hooks/useListing';
import { usePushScreen } from '../../hooks/usePushScreen';
import {
  formatLocation,
  formatPrice,
  formatStatus,
} from '../../i18n/formatListing';
import { useOrigin } from '../../store/locationStore';
import {
  CARD_ASPECT_RATIO,
  MIN_TARGET_SIZE,
  RADIUS,
} from '../../theme/metrics';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import { createStylesHook } from '../../theme/useTheme';
import { Badge, type BadgeContent } from '../common/Badge';
import { PhotoImage } from '../common/PhotoImage';
import { SpringPressable } from '../common/SpringPressable';
import { Typography } from '../common/Typography';
import { CardScrim } from './CardScrim';
import { HeartButton } from './HeartButton';

interface Props {
  listing: Listing;
  /** Overrides the user's origin, for a search around another town. */
  origin?: Position | null;
  /** Overrides the status badge. */
  badge?: BadgeContent;
  isGreyedOut?: boolean;
}

const TEXT_PROPS = {
  color: 'onMedia',
  maxFontSizeMultiplier: COMPACT_FONT_SCALE,
} as const;

export const getStatusBadge = (listing: Listing): BadgeContent | undefined =>
  listing.status === 'active'
    ? undefined
    : {
        label: formatStatus(listing),
        tone: listing.status === 'reserved' ? 'reserved' : 'neutral',
      };

export const ListingCard = memo(
  ({
    listing,
    origin,
    badge = getStatusBadge(listing),
    isGreyedOut = false,
  }: Props): ReactNode => {
    // Renders the card again when the language changes.
    useTranslation();
    const styles = useStyles();
    const pushScreen = usePushScreen();
    const userOrigin = useOrigin();
    const price = formatPrice(listing.priceCents);
    const location = formatLocation(listing, origin ?? userOrigin);

    const openListing = (): void => {
      cacheListing(listing);
      // A push, so that Back from a similar listing returns to the previous one.
      pushScreen('ListingDetail', { listingId: listing.id });
    };

    return (
      <View testID="listing-card">
        <SpringPressable
          aria-label={[listing.title, price, location, badge?.label]
            .filter(Boolean)
            .join(', ')}
          onPress={openListing}
          style={styles.card}
        >
          <PhotoImage
            photoId={listing.photoIds[0]}
            style={[StyleSheet.absoluteFill, isGreyedOut && styles.greyedOut]}
          />
          <View style={styles.caption}>
            <CardScrim />
            <Typography variant="chip" numberOfLines={2} {...TEXT_PROPS}>
              {listing.title}
            </Typography>
            <Typography
              variant="title"
              numberOfLines={1}
              adjustsFontSizeToFit
              {...TEXT_PROPS}
            >
              {price}
            </Typography>
            <Typography
              variant="caption"
              numberOfLines={1}
              ellipsizeMode="middle"
              {...TEXT_PROPS}
            >
              {location}
            </Typography>
          </View>
          {badge && (
            <View style={styles.badge}>
              <Badge {...badge} />
            </View>
          )}
        </SpringPressable>
        <HeartButton listing={listing} variant="card" style={styles.heart} />
      </View>
    );
  },
);

const useStyles = createStylesHook(colors => ({
  card: {
    aspectRatio: CARD_ASPECT_RATIO,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.skeleton,
  },
  greyedOut: { opacity: 0.25 },
  caption: { paddingTop: 44, paddingHorizontal: 11, paddingBottom: 10 },
  badge: {
    position: 'absolute',
    top: 12,
    left: 8,
    right: MIN_TARGET_SIZE - 6,
    alignItems: 'flex-start',
  },
  heart: { position: 'absolute', top: 2, right: 2 },
}));
