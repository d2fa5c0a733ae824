import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isPublicStatus } from '../../../../domain/models/listing';
import { Badge } from '../../../components/common/Badge';
import { Icon } from '../../../components/common/Icon';
import { PhotoImage } from '../../../components/common/PhotoImage';
import { SpringPressable } from '../../../components/common/SpringPressable';
import { Typography } from '../../../components/common/Typography';
import { formatPrice, formatStatus } from '../../../i18n/formatListing';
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

export const ListingBar = ({
  listingId,
  userId,
  conversation,
  listing,
  isListingUnavailable,
}: Props): ReactNode => {
  const { t } = useTranslation(['chat', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const title = listing?.title ?? conversation?.listingTitle;
  if (title === undefined) {
    return null;
  }
  return (
    <View style={styles.bar}>
      <SpringPressable
        disabled={isListingUnavailable}
        onPress={() => navigation.navigate('ListingDetail', { listingId })}
        style={styles.row}
      >
        <PhotoImage
          photoId={
            conversation ? conversation.coverPhotoId : listing?.photoIds[0]
          }
          style={styles.photo}
        />
        <View style={styles.texts}>
          <Typography variant="label" numberOfLines={1}>
            {title}
          </Typography>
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
              {listing.status !== 'active' && (
                <Badge
                  label={formatStatus(listing)}
                  tone={listing.status === 'reserved' ? 'reserved' : 'neutral'}
                />
              )}
            </View>
          )}
        </View>
        {!isListingUnavailable && (
          <Icon name="chevron-right" color="textSecondary" />
        )}
      </SpringPressable>
      {listing?.sellerId === userId && isPublicStatus(listing.status) && (
        <SellerActions listing={listing} />
      )}
    </View>
  );
};

const useStyles = createStylesHook(colors => ({
  bar: {
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  photo: {
    width: 46,
    height: 46,
    borderRadius: 10,
    backgroundColor: colors.skeleton,
  },
  texts: { flex: 1 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
}));
