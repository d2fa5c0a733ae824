import { useCallback } from 'react';

import type { Listing, ListingStatus } from '../../domain/models/listing';
import { useServices } from '../context/ServicesContext';
import { i18n } from '../i18n/i18n';
import { confirmAction } from '../store/confirmationStore';
import { showErrorToast } from '../store/toastStore';

type OwnListing = Pick<Listing, 'id' | 'sellerId' | 'isGiveaway'>;

/** Asks only before a status that cannot be undone. */
const confirmStatusChange = async (
  { isGiveaway }: OwnListing,
  status: ListingStatus,
): Promise<boolean> => {
  if (status !== 'sold' && status !== 'deleted') {
    return true;
  }
  const key = status === 'sold' && isGiveaway ? 'givenAway' : status;
  return confirmAction({
    title: i18n.t(`listing:confirm.${key}.title`),
    body: i18n.t(`listing:confirm.${key}.body`),
    confirmLabel: i18n.t(`listing:confirm.${key}.action`),
    isDestructive: status === 'deleted',
  });
};

/** Returns a function that confirms and queues the owner's status change. It never rejects. */
export const useChangeListingStatus = (): ((
  listing: OwnListing,
  status: ListingStatus,
) => Promise<void>) => {
  const { outbox } = useServices();
  return useCallback(
    async (listing, status) => {
      if (await confirmStatusChange(listing, status)) {
        await outbox
          .enqueue(listing.sellerId, {
            kind: 'changeListingStatus',
            listingId: listing.id,
            status,
          })
          .catch(showErrorToast);
      }
    },
    [outbox],
  );
};
