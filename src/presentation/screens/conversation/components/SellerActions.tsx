import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Listing } from '../../../../domain/models/listing';
import { Button } from '../../../components/common/Button';
import { useChangeListingStatus } from '../../../hooks/useChangeListingStatus';
import { formatStatus } from '../../../i18n/formatListing';

interface Props {
  listing: Listing;
}

export const SellerActions = ({ listing }: Props): ReactNode => {
  const { t } = useTranslation('listing');
  const changeStatus = useChangeListingStatus();
  const toggledStatus = listing.status === 'reserved' ? 'active' : 'reserved';
  return (
    <View style={styles.actions}>
      <Button
        label={t(`actions.${toggledStatus}`)}
        variant="tinted"
        isCompact
        onPress={() => changeStatus(listing, toggledStatus)}
        style={styles.action}
      />
      <Button
        label={formatStatus({ ...listing, status: 'sold' })}
        aria-label={t(
          listing.isGiveaway ? 'actions.givenAway' : 'actions.sold',
        )}
        icon="check"
        variant="tinted"
        isCompact
        onPress={() => changeStatus(listing, 'sold')}
        style={styles.action}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1 },
});
