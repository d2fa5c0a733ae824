import { replaceEqualDeep } from '@tanstack/react-query';
import { z } from 'zod';

import { omitFavorites } from '../../domain/favorites/favoriteChanges';
import { type Favorites, favoritesSchema } from '../../domain/models/favorite';
import { createPersistedStore } from './persistedStore';
import { getUserId } from './sessionStore';

interface AccountFavoritesState {
  /** Null until the server has reported a member's favorites. */
  userId: string | null;
  favorites: Favorites;
}

const NO_FAVORITES: Favorites = {};

/** Not private: a sign-in first clears the previous member's data, and then merges these. */
export const useGuestFavoritesStore = createPersistedStore<{
  favorites: Favorites;
}>({
  key: 'tumas.guestFavorites',
  version: 1,
  schema: z.object({ favorites: favoritesSchema }),
  initialState: { favorites: NO_FAVORITES },
  isPrivate: false,
});

export const removeGuestFavorites = (listingIds: string[]): void =>
  useGuestFavoritesStore.setState(state =>
    replaceEqualDeep(state, {
      favorites: omitFavorites(state.favorites, listingIds),
    }),
  );

/** The last known server state. Pending changes are in the outbox. */
export const useAccountFavoritesStore =
  createPersistedStore<AccountFavoritesState>({
    key: 'tumas.accountFavorites',
    version: 1,
    schema: z.object({
      userId: z.string().nullable(),
      favorites: favoritesSchema,
    }),
    initialState: { userId: null, favorites: NO_FAVORITES },
    isPrivate: true,
  });

/** The state outlives a revoked session, so it is returned only to its own member. */
export const selectAccountFavorites = (
  state: AccountFavoritesState,
  userId: string | null,
): Favorites => (state.userId === userId ? state.favorites : NO_FAVORITES);

/** Ignores a snapshot that changes nothing or arrives after the sign-out. */
export const setAccountFavorites = (
  userId: string,
  favorites: Favorites,
): void => {
  if (userId === getUserId()) {
    useAccountFavoritesStore.setState(state =>
      replaceEqualDeep(state, { userId, favorites }),
    );
  }
};
