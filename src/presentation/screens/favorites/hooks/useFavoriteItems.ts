import { useMemo } from 'react';

import { applyFavoriteOperation } from '../../../../domain/favorites/favoriteChanges';
import { listNewestFirst } from '../../../../domain/favorites/mergeFavorites';
import { useOutboxEntries } from '../../../hooks/useOutboxEntries';
import {
  selectAccountFavorites,
  useAccountFavoritesStore,
  useGuestFavoritesStore,
} from '../../../store/favoritesStore';
import { useUserId } from '../../../store/sessionStore';

export interface FavoriteItem {
  /** The listing's id. */
  id: string;
  savedPriceCents: number | null;
}

interface FavoriteItems {
  /** Most recently saved first, with the pending changes applied. */
  items: FavoriteItem[];
  /** False until this device has received the member's favorites. */
  isLoaded: boolean;
}

export const useFavoriteItems = (): FavoriteItems => {
  const userId = useUserId();
  const guestFavorites = useGuestFavoritesStore(state => state.favorites);
  const account = useAccountFavoritesStore();
  const entries = useOutboxEntries(
    ({ operation }) => operation.kind === 'changeFavorites',
  );
  return useMemo(() => {
    const favorites = entries
      .map(entry => entry.operation)
      .reduce(applyFavoriteOperation, {
        ...guestFavorites,
        ...selectAccountFavorites(account, userId),
      });
    const items = listNewestFirst(favorites).map(([id, { priceCents }]) => ({
      id,
      savedPriceCents: priceCents,
    }));
    return { items, isLoaded: userId === null || account.userId === userId };
  }, [guestFavorites, account, entries, userId]);
};
