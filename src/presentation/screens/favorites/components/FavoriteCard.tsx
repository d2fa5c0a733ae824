import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getPriceDropCents } from '../../../../domain/favorites/priceDrop';
import {
  isPublicStatus,
  type Listing,
} from '../../../../domain/models/listing';
import type { BadgeContent } from '../../../components/common/Badge';
import { Button, type ButtonAction } from '../../../components/common/Button';
import { ListingCard } from '../../../components/listings/ListingCard';
import { CardSkeleton } from '../../../components/skeletons/GridSkeleton';
import { useServices } from '../../../context/ServicesContext';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useListing } from '../../../hooks/useListing';
import { formatEuros } from '../../../i18n/formatListing';
import { i18n } from '../../../i18n/i18n';
import { removeFavorite } from '../../../store/favoriteActions';
import { showErrorToast } from '../../../store/toastStore';
import { createStylesHook } from '../../../theme/useTheme';
import { PlaceholderCard } from './PlaceholderCard';

interface Props {
  listingId: string;
  savedPriceCents: number | null;
}

/** Any status but active keeps its own badge. */
const getPriceDropBadge = (
  listing: Listing,
  savedPriceCents: number | null,
): BadgeContent | undefined => {
  const dropCents = getPriceDropCents(savedPriceCents, listing.priceCents);
  if (listing.status !== 'active' || dropCents === 0) {
    return undefined;
  }
  const amount = formatEuros(dropCents);
  return { label: i18n.t('favorites:priceDrop', { amount }), tone: 'free' };
};

/** Follows its listing while it is mounted, so only the cards near the screen cost reads. */
export const FavoriteCard = memo(
  ({ listingId, savedPriceCents }: Props): ReactNode => {
    const { t } = useTranslation(['favorites', 'common']);
    const styles = useStyles();
    const services = useServices();
    const navigation = useNavigation();
    const isOnline = useIsOnline();
    const { listing, isUnavailable, error, retry } = useListing(listingId);

    // A refused listener stops, and a moderator may restore a hidden listing later.
    useEffect(
      () =>
        isUnavailable ? navigation.addListener('focus', retry) : undefined,
      [navigation, isUnavailable, retry],
    );

    const removeAction: ButtonAction = {
      label: t('common:actions.remove'),
      onPress: () => removeFavorite(services, listingId).catch(showErrorToast),
    };

    if (listing) {
      const isClosed = isUnavailable || !isPublicStatus(listing.status);
      const badge: BadgeContent | undefined = isUnavailable
        ? { label: t('unavailableBadge'), tone: 'neutral' }
        : getPriceDropBadge(listing, savedPriceCents);
      return (
        <View testID="favorite-card">
          <ListingCard listing={listing} badge={badge} isGreyedOut={isClosed} />
          {isClosed && (
            <Button
              {...removeAction}
              variant="outlined"
              isCompact
              style={styles.remove}
            />
          )}
        </View>
      );
    }
    if (isUnavailable) {
      return <PlaceholderCard cause="unavailable" action={removeAction} />;
    }
    if (error) {
      const retryAction = { label: t('common:actions.retry'), onPress: retry };
      return <PlaceholderCard cause="failed" action={retryAction} />;
    }
    return isOnline ? <CardSkeleton /> : <PlaceholderCard cause="offline" />;
  },
);

const useStyles = createStylesHook(colors => ({
  remove: {
    position: 'absolute',
    top: '28%',
    alignSelf: 'center',
    backgroundColor: colors.card,
  },
}));
