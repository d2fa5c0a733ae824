import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useState } from 'react';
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
import { GroupFooter } from './GroupFooter';
import { OwnerActionSheet } from './OwnerActionSheet';
import { OwnListingRow } from './OwnListingRow';

type Row =
  | { kind: 'heading' | 'footer'; group: StatusGroup }
  | { kind: 'listing'; listing: Listing };

const getRowKey = (row: Row): string =>
  row.kind === 'listing' ? row.listing.id : `${row.kind}/${row.group.status}`;

const buildGroupRows = (group: StatusGroup, hasMore: boolean): Row[] => {
  const rows: Row[] = group.listings.map(listing => ({
    kind: 'listing',
    listing,
  }));
  if (hasMore) {
    rows.push({ kind: 'footer', group });
  }
  return rows.length > 0 ? [{ kind: 'heading', group }, ...rows] : [];
};

export const OwnListingsList = ({ userId }: { userId: string }): ReactNode => {
  const { t } = useTranslation(['listing', 'common']);
  const navigation = useNavigation();
  const { groups, queriesByStatus, isLoaded, error, retry } =
    useOwnListings(userId);
  const rows = groups.flatMap(group =>
    buildGroupRows(group, queriesByStatus[group.status].hasMore),
  );
  const [managedId, setManagedId] = useState<string | null>(null);
  const managedListing = groups
    .flatMap(group => group.listings)
    .find(listing => listing.id === managedId);

  const renderRow = ({ item: row }: { item: Row }): ReactElement => {
    if (row.kind === 'listing') {
      return <OwnListingRow listing={row.listing} onManage={setManagedId} />;
    }
    const { status, listings } = row.group;
    const query = queriesByStatus[status];
    if (row.kind === 'footer') {
      return <GroupFooter {...query} />;
    }
    return (
      <Typography variant="title" role="heading" style={styles.heading}>
        {`${t(`common:statuses.${status}`)} · ${listings.length}${query.hasMore ? '+' : ''}`}
      </Typography>
    );
  };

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
        keyExtractor={getRowKey}
        getItemType={row => row.kind}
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
