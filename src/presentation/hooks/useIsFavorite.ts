import {
  hasFavorite,
  isAddingFavorite,
  isRemovingFavorite,
} from '../../domain/favorites/favoriteChanges';
import {
  selectAccountFavorites,
  useAccountFavoritesStore,
  useGuestFavoritesStore,
} from '../store/favoritesStore';
import { useUserId } from '../store/sessionStore';
import { useOutboxEntries } from './useOutboxEntries';

/** Subscribes to one listing only, so a change to another favorite causes no render. */
export const useIsFavorite = (listingId: string): boolean => {
  const userId = useUserId();
  const isOnDevice = useGuestFavoritesStore(state =>
    hasFavorite(state.favorites, listingId),
  );
  const isInAccount = useAccountFavoritesStore(state =>
    hasFavorite(selectAccountFavorites(state, userId), listingId),
  );
  const lastEntry = useOutboxEntries(
    ({ operation }) =>
      isAddingFavorite(operation, listingId) ||
      isRemovingFavorite(operation, listingId),
  ).at(-1);
  return lastEntry
    ? isAddingFavorite(lastEntry.operation, listingId)
    : isOnDevice || isInAccount;
};
