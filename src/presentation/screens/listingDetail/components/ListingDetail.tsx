import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  isPublicStatus,
  type Listing,
} from '../../../../domain/models/listing';
import type { OutboxEntry } from '../../../../domain/outbox/Outbox';
import { PhotoImage } from '../../../components/common/PhotoImage';
import { Deferred } from '../../../components/common/Deferred';
import { Screen } from '../../../components/common/Screen';
import { DescriptionCard } from '../../../components/listingDetail/DescriptionCard';
import { DetailSections } from '../../../components/listingDetail/DetailSections';
import { HeaderCard } from '../../../components/listingDetail/HeaderCard';
import { getOutboxBadge } from '../../../components/listingDetail/outboxBadge';
import { PhotoCarousel } from '../../../components/listingDetail/PhotoCarousel';
import { SafetyCard } from '../../../components/listingDetail/SafetyCard';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useUserId } from '../../../store/sessionStore';
import { createStylesHook } from '../../../theme/useTheme';
import { BuyerActionBar, OwnerActionBar } from './ActionBars';
import { AreaCard } from './AreaCard';
import { ReportButton } from './ReportButton';
import { SellerCard } from './SellerCard';
import { SimilarRail } from './SimilarRail';
import { StatusNotices } from './StatusNotices';
import { TopBar } from './TopBar';

interface Props {
  listing: Listing;
  outboxEntries: OutboxEntry[];
}

export const ListingDetail = ({ listing, outboxEntries }: Props): ReactNode => {
  const styles = useStyles();
  const navigation = useNavigation();
  const isOwner = useUserId() === listing.sellerId;
  const insets = useSafeAreaInsets();
  // Offline, the banner is between the status bar and the photo.
  const isFullBleed = useIsOnline();
  const scrollOffset = useSharedValue(0);
  const trackScrollOffset = useAnimatedScrollHandler(event => {
    scrollOffset.set(event.contentOffset.y);
  });
  const { photoIds } = listing;
  const isOnOffer = isPublicStatus(listing.status);
  const isUnpublished = outboxEntries.some(
    ({ operation }) => operation.kind === 'publishListing',
  );
  // A failed write blocks the listing's queue; its notice has the only useful actions.
  const hasFailedWrite = outboxEntries.some(entry => entry.failure);

  return (
    <Screen isFullBleed={isFullBleed}>
      <View style={styles.page}>
        <TopBar
          listing={listing}
          canShare={isOnOffer && !isUnpublished}
          scrollOffset={scrollOffset}
          topInset={isFullBleed ? insets.top : 0}
        />
        <Animated.ScrollView onScroll={trackScrollOffset}>
          <PhotoCarousel
            // An edit may remove the page that the pager shows.
            key={photoIds.join()}
            photos={photoIds.map(photoId => (
              <PhotoImage
                key={photoId}
                photoId={photoId}
                style={StyleSheet.absoluteFill}
              />
            ))}
            onPhotoPress={initialIndex =>
              navigation.navigate('PhotoViewer', { photoIds, initialIndex })
            }
          />
          <DetailSections>
            <HeaderCard
              content={listing}
              createdAt={listing.createdAt}
              badge={getOutboxBadge(outboxEntries)}
            />
            <StatusNotices
              listing={listing}
              outboxEntries={outboxEntries}
              isOwner={isOwner}
            />
            <Deferred>
              <DescriptionCard description={listing.description} />
              {isOnOffer && <SafetyCard content={listing} />}
              <SellerCard sellerId={listing.sellerId} />
              <AreaCard center={listing} />
              {isOnOffer && !isOwner && <ReportButton listingId={listing.id} />}
              {!isOwner && <SimilarRail listing={listing} />}
            </Deferred>
          </DetailSections>
        </Animated.ScrollView>
      </View>
      <Deferred>
        {isOwner && !hasFailedWrite && <OwnerActionBar listing={listing} />}
        {!isOwner && isOnOffer && <BuyerActionBar listing={listing} />}
      </Deferred>
    </Screen>
  );
};

const useStyles = createStylesHook(colors => ({
  page: { flex: 1, backgroundColor: colors.groupedPage },
}));
