import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/common/EmptyState';
import { LoadingState } from '../../../components/common/LoadingState';
import { CardGrid } from '../../../components/listings/CardGrid';
import { GridSkeleton } from '../../../components/skeletons/GridSkeleton';
import { useOwnListings } from '../hooks/useOwnListings';
import { FailedWrites } from './FailedWrites';
import { OwnerActionSheet } from './OwnerActionSheet';
import { OwnListingCard } from './OwnListingCard';

export const OwnListingsGrid = ({ userId }: { userId: string }): ReactNode => {
  const { t } = useTranslation(['listing', 'common']);
  const navigation = useNavigation();
  const { groups, isLoaded, error, retry } = useOwnListings(userId);
  const [managedId, setManagedId] = useState<string | null>(null);
  const managedListing = groups
    .flatMap(group => group.listings)
    .find(listing => listing.id === managedId);
  const sections = useMemo(
    () =>
      groups.map(({ status, listings }) => ({
        title: `${t(`common:statuses.${status}`)} · ${listings.length}`,
        items: listings,
      })),
    [groups, t],
  );

  const emptyState = (
    <EmptyState
      icon="tag-outline"
      title={t('mine.emptyTitle')}
      body={t('mine.emptyBody')}
      action={{
        label: t('mine.emptyAction'),
        onPress: () => navigation.navigate('Posting'),
      }}
    />
  );
  const loadingState = (
    <LoadingState error={error} onRetry={retry} skeleton={<GridSkeleton />} />
  );

  return (
    <>
      <CardGrid
        sections={sections}
        renderCard={listing => (
          <OwnListingCard listing={listing} onManage={setManagedId} />
        )}
        ListHeaderComponent={FailedWrites}
        ListEmptyComponent={isLoaded ? emptyState : null}
        // A footer, because queued listings are shown before the stored ones arrive.
        ListFooterComponent={isLoaded ? null : loadingState}
      />
      {managedListing && (
        <OwnerActionSheet
          listing={managedListing}
          onClose={() => setManagedId(null)}
        />
      )}
    </>
  );
};
