import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getNextStatuses } from '../../domain/listings/statusTransitions';
import { isPublicStatus, type Listing } from '../../domain/models/listing';
import type { ButtonAction } from '../components/common/Button';
import type { IconName } from '../components/common/Icon';
import { useChangeListingStatus } from './useChangeListingStatus';

export interface OwnerAction extends ButtonAction {
  icon: IconName;
  isDestructive?: boolean;
}

const STATUS_ACTIONS = [
  { status: 'reserved', icon: 'bookmark-outline' },
  { status: 'active', icon: 'bookmark-off-outline' },
  { status: 'sold', icon: 'check-circle-outline' },
  { status: 'deleted', icon: 'trash-can-outline' },
] as const;

/** Returns what the owner can do with `listing` in its current status. */
export const useOwnerActions = (listing: Listing): OwnerAction[] => {
  const { t } = useTranslation('listing');
  const navigation = useNavigation();
  const changeStatus = useChangeListingStatus();
  const actions: OwnerAction[] = [];

  if (isPublicStatus(listing.status)) {
    actions.push({
      label: t('actions.edit'),
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('Posting', { editId: listing.id }),
    });
  }
  if (listing.status === 'sold') {
    actions.push({
      label: t('actions.relist'),
      icon: 'autorenew',
      onPress: () => navigation.navigate('Posting', { relistId: listing.id }),
    });
  }
  const nextStatuses = getNextStatuses('owner', listing.status);
  for (const { status, icon } of STATUS_ACTIONS) {
    if (nextStatuses.includes(status)) {
      const isGivingAway = status === 'sold' && listing.isGiveaway;
      actions.push({
        label: t(`actions.${isGivingAway ? 'givenAway' : status}`),
        icon,
        isDestructive: status === 'deleted',
        onPress: () => changeStatus(listing, status),
      });
    }
  }
  return actions;
};
