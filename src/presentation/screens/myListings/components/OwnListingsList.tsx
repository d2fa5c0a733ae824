import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { StatusGroup } from '../../../../domain/listings/groupOwnListings';
import type { Listing } from '../../../../domain/models/listing';
import { EmptyState } from '../../../components/common/EmptyState';
import { LoadingState } from '../../../components/common/LoadingState';
import { Typography } from '../../../components/common/Typography';
import { RowsSkeleton } from '../../../components/skeletons/RowsSkeleton';
import { GUTTER } from '../../../theme/metrics';
import { useOwnListings } from '../hooks/useOwnListings';
import { FailedWrites } from './FailedWrites';
import { OwnerActionSheet } from './OwnerActionSheet';
import { OwnListingRow } from './OwnListingRow';

/** A group's row is its heading. */
type Row = StatusGroup | Listing;

const isGroup = (row: Row): row is StatusGroup => 'listings' in row;

const buildRows = (groups: StatusGroup[]): Row[] =>
  groups
    .filter(group => group.listings.length > 0)
    .flatMap(group => [group, ...group.listings]);

export const OwnListingsList = ({ userId }: { userId: string }): ReactNode => {
  const { t } = useTranslation(['listing', 'common']);
  const navigation = useNavigation();
  const { groups, isLoaded, error, retry } = useOwnListings(userId);
  const rows = useMemo(() => buildRows(groups), [groups]);
  const [managedId, setManagedId] = useState<string | null>(null);
  const managedListing = groups
    .flatMap(group => group.listings)
    .find(listing => listing.id === managedId);

  const renderRow = ({ item: row }: { item: Row }): ReactElement =>
    isGroup(row) ? (
      <Typography variant="title" role="heading" style={styles.heading}>
        {`${t(`common:statuses.${row.status}`)} · ${row.listings.length}`}
      </Typography>
    ) : (
      <OwnListingRow listing={row} onManage={setManagedId} />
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
    <LoadingState error={error} onRetry={retry} skeleton={<RowsSkeleton />} />
  );

  return (
    <>
      <FlashList
        data={rows}
        renderItem={renderRow}
        keyExtractor={row => (isGroup(row) ? `group/${row.status}` : row.id)}
        getItemType={row => (isGroup(row) ? 'group' : 'listing')}
        // Keeping the position would scroll after a listing that changes its group.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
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

const styles = StyleSheet.create({
  content: { paddingBottom: GUTTER },
  heading: { paddingHorizontal: GUTTER, paddingTop: 16, paddingBottom: 4 },
});
