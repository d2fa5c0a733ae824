import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isEntryOfListing } from '../../../../domain/listings/applyPendingEntries';
import {
  isPublicStatus,
  type Listing,
} from '../../../../domain/models/listing';
import { Button } from '../../../components/common/Button';
import { getOutboxBadge } from '../../../components/listingDetail/outboxBadge';
import { ListingCard } from '../../../components/listings/ListingCard';
import { useOutboxEntries } from '../../../hooks/useOutboxEntries';

interface Props {
  listing: Listing;
  onManage(listingId: string): void;
}

export const OwnListingCard = memo(
  ({ listing, onManage }: Props): ReactNode => {
    const { t } = useTranslation('listing');
    const entries = useOutboxEntries(entry =>
      isEntryOfListing(entry, listing.id),
    );
    return (
      <View style={styles.cell}>
        <ListingCard
          listing={listing}
          badge={getOutboxBadge(entries)}
          isGreyedOut={!isPublicStatus(listing.status)}
        />
        <Button
          label={t('mine.manage')}
          aria-label={t('mine.manageListing', { title: listing.title })}
          variant="tinted"
          isCompact
          disabled={entries.some(entry => entry.failure)}
          onPress={() => onManage(listing.id)}
        />
      </View>
    );
  },
);

const styles = StyleSheet.create({ cell: { gap: 6, paddingBottom: 6 } });
