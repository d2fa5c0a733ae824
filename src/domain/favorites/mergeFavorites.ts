import type { Favorite, Favorites } from '../models/favorite';
import { LIMITS } from '../models/limits';
import { countFavorites, hasFavorite } from './favoriteChanges';

interface FavoritesMerge {
  added: Favorites;
  /** The guest favorites that did not fit under `LIMITS.maxFavoriteCount`. */
  omittedCount: number;
}

export const listNewestFirst = (
  favorites: Favorites,
): [listingId: string, favorite: Favorite][] =>
  Object.entries(favorites).sort(
    ([firstId, first], [secondId, second]) =>
      second.savedAt - first.savedAt || (firstId < secondId ? -1 : 1),
  );

/** Keeps all of `accountFavorites`, skips duplicates and adds the newest guest favorites that fit. */
export const mergeFavorites = (
  accountFavorites: Favorites,
  guestFavorites: Favorites,
): FavoritesMerge => {
  const candidates = listNewestFirst(guestFavorites).filter(
    ([listingId]) => !hasFavorite(accountFavorites, listingId),
  );
  const remainingCapacity = Math.max(
    0,
    LIMITS.maxFavoriteCount - countFavorites(accountFavorites),
  );
  const accepted = candidates.slice(0, remainingCapacity);
  return {
    added: Object.fromEntries(accepted),
    omittedCount: candidates.length - accepted.length,
  };
};
