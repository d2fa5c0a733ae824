import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isPublicStatus } from '../../../../domain/models/listing';
import { Badge } from '../../../components/common/Badge';
import { Icon } from '../../../components/common/Icon';
import { Typography } from '../../../components/common/Typography';
import { getStatusBadge } from '../../../components/listings/ListingCard';
import { ListingRow } from '../../../components/listings/ListingRow';
import { formatPrice } from '../../../i18n/formatListing';
import { GUTTER } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/useTheme';
import type { ConversationState } from '../hooks/useConversation';
import { SellerActions } from './SellerActions';

interface Props extends Pick<
  ConversationState,
  'conversation' | 'listing' | 'isListingUnavailable'
> {
  listingId: string;
  userId: string;
}

export const ListingBar = memo(
  ({
    listingId,
    userId,
    conversation,
    listing,
    isListingUnavailable,
  }: Props): ReactNode => {
    const { t } = useTranslation('chat');
    const styles = useStyles();
    const title = listing?.title ?? conversation?.listingTitle;
    if (title === undefined) {
      return null;
    }
    const badge = listing && getStatusBadge(listing);
    return (
      <View style={styles.bar}>
        <ListingRow
          listingId={listingId}
          title={title}
          coverPhotoId={
            conversation ? conversation.coverPhotoId : listing?.photoIds[0]
          }
          disabled={isListingUnavailable}
          trailing={
            !isListingUnavailable && (
              <Icon name="chevron-right" color="textSecondary" />
            )
          }
        >
          {isListingUnavailable && (
            <Typography variant="note" color="textSecondary">
              {t('thread.listingUnavailable')}
            </Typography>
          )}
          {listing && (
            <View style={styles.details}>
              <Typography variant="bodyStrong" color="primary">
                {formatPrice(listing.priceCents)}
              </Typography>
              {badge && <Badge {...badge} />}
            </View>
          )}
        </ListingRow>
        {listing?.sellerId === userId && isPublicStatus(listing.status) && (
          <SellerActions listing={listing} />
        )}
      </View>
    );
  },
);

const useStyles = createStylesHook(colors => ({
  bar: {
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
}));
