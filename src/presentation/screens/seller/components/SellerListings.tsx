import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Listing } from '../../../../domain/models/listing';
import type { User } from '../../../../domain/models/user';
import { EmptyState } from '../../../components/common/EmptyState';
import { LoadingState } from '../../../components/common/LoadingState';
import { SellerSummary } from '../../../components/listingDetail/SellerSummary';
import { CardGrid } from '../../../components/listings/CardGrid';
import { ListingCard } from '../../../components/listings/ListingCard';
import {
  loadNextPage,
  NextPageFooter,
} from '../../../components/listings/NextPageFooter';
import { GridSkeleton } from '../../../components/skeletons/GridSkeleton';
import { GUTTER, RADIUS } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/useTheme';
import { useSellerPages } from '../hooks/useSellerPages';

interface Props {
  sellerId: string;
  seller: User | undefined;
}

const renderCard = (listing: Listing): ReactElement => (
  <ListingCard listing={listing} />
);

export const SellerListings = ({ sellerId, seller }: Props): ReactNode => {
  const { t } = useTranslation('listing');
  const styles = useStyles();
  const pages = useSellerPages(sellerId);
  const sections = useMemo(
    () => [
      {
        title: t('seller.listings'),
        items: pages.data?.pages.flatMap(page => page.listings) ?? [],
      },
    ],
    [pages.data, t],
  );
  const placeholder = pages.data ? (
    <EmptyState
      icon="tag-outline"
      title={t('seller.emptyTitle')}
      body={t('seller.emptyBody')}
    />
  ) : (
    <LoadingState
      error={pages.error}
      onRetry={pages.refetch}
      skeleton={<GridSkeleton />}
    />
  );
  return (
    <CardGrid
      sections={sections}
      renderCard={renderCard}
      onEndReached={() => loadNextPage(pages)}
      ListHeaderComponent={
        <View style={styles.summary}>
          <SellerSummary seller={seller} avatarSize={60} />
        </View>
      }
      ListEmptyComponent={placeholder}
      ListFooterComponent={<NextPageFooter query={pages} />}
    />
  );
};

const useStyles = createStylesHook(colors => ({
  summary: {
    flexDirection: 'row',
    marginHorizontal: GUTTER,
    marginBottom: 8,
    padding: GUTTER,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
