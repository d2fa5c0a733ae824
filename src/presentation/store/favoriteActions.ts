import {
  applyFavoriteOperation,
  countFavorites,
  hasFavorite,
} from '../../domain/favorites/favoriteChanges';
import { mergeFavorites } from '../../domain/favorites/mergeFavorites';
import type { Favorites } from '../../domain/models/favorite';
import { LIMITS } from '../../domain/models/limits';
import type { Listing } from '../../domain/models/listing';
import type { Outbox } from '../../domain/outbox/Outbox';
import type { Services } from '../context/ServicesContext';
import { cacheListing } from '../hooks/useListing';
import { i18n } from '../i18n/i18n';
import {
  removeGuestFavorites,
  selectAccountFavorites,
  useAccountFavoritesStore,
  useGuestFavoritesStore,
} from './favoritesStore';
import { getUserId } from './sessionStore';
import { showToast } from './toastStore';

const applyQueuedChanges = (
  outbox: Outbox,
  userId: string | null,
  favorites: Favorites,
): Favorites =>
  outbox
    .getEntries()
    .filter(entry => entry.userId === userId)
    .map(entry => entry.operation)
    .reduce(applyFavoriteOperation, favorites);

/** Returns the member's favorites with the pending changes applied. Empty for a guest. */
const getMemberFavorites = (outbox: Outbox, userId: string | null): Favorites =>
  applyQueuedChanges(
    outbox,
    userId,
    selectAccountFavorites(useAccountFavoritesStore.getState(), userId),
  );

export const addFavorite = async (
  { outbox, deviceInfo }: Services,
  listing: Listing,
): Promise<void> => {
  const deviceId = await deviceInfo.getDeviceId();
  const userId = getUserId();
  const guestFavorites = useGuestFavoritesStore.getState().favorites;
  const favorites = {
    ...guestFavorites,
    ...getMemberFavorites(outbox, userId),
  };
  if (countFavorites(favorites) >= LIMITS.maxFavoriteCount) {
    showToast(i18n.t('favorites:limitReached'));
    return;
  }

  cacheListing(listing);
  const added = {
    [listing.id]: {
      savedAt: Date.now(),
      deviceId,
      priceCents: listing.priceCents,
    },
  };
  if (userId === null) {
    useGuestFavoritesStore.setState({
      favorites: { ...guestFavorites, ...added },
    });
  } else {
    await outbox.enqueue(userId, {
      kind: 'changeFavorites',
      added,
      removedIds: [],
    });
  }
};

export const removeFavorite = async (
  { outbox }: Services,
  listingId: string,
): Promise<void> => {
  const userId = getUserId();
  const removedIds = [listingId];
  // A member also sees the guest favorites until they are merged.
  removeGuestFavorites(removedIds);
  if (userId !== null) {
    await outbox.enqueue(userId, {
      kind: 'changeFavorites',
      added: {},
      removedIds,
    });
  }
};

/**
 * Call it once the account's favorites are known. A queued favorite stays in the
 * guest store until it is delivered, so a refused write loses nothing.
 */
export const mergeGuestFavorites = async (
  outbox: Outbox,
  userId: string,
): Promise<void> => {
  const guestFavorites = useGuestFavoritesStore.getState().favorites;
  if (countFavorites(guestFavorites) === 0) {
    return;
  }
  const { added, omittedCount } = mergeFavorites(
    getMemberFavorites(outbox, userId),
    guestFavorites,
  );
  // A merge from before a restart may still be in the outbox.
  const undelivered = applyQueuedChanges(outbox, userId, added);
  removeGuestFavorites(
    Object.keys(guestFavorites).filter(id => !hasFavorite(undelivered, id)),
  );
  if (omittedCount > 0) {
    showToast(i18n.t('favorites:omitted', { count: omittedCount }));
  }
  if (countFavorites(added) > 0) {
    await outbox.enqueue(userId, {
      kind: 'changeFavorites',
      added,
      removedIds: [],
    });
  }
};
