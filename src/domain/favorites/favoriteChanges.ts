import type { Favorites } from '../models/favorite';
import type { Operation } from '../outbox/Outbox';

/** Checks own keys only, because "constructor" is a valid listing id. */
export const hasFavorite = (favorites: Favorites, listingId: string): boolean =>
  Object.hasOwn(favorites, listingId);

export const countFavorites = (favorites: Favorites): number =>
  Object.keys(favorites).length;

export const omitFavorites = (
  favorites: Favorites,
  listingIds: string[],
): Favorites =>
  Object.fromEntries(
    Object.entries(favorites).filter(([id]) => !listingIds.includes(id)),
  );

/** Returns `favorites` as they will be once `operation` is delivered. */
export const applyFavoriteOperation = (
  favorites: Favorites,
  operation: Operation,
): Favorites =>
  operation.kind === 'changeFavorites'
    ? { ...omitFavorites(favorites, operation.removedIds), ...operation.added }
    : favorites;

export const isAddingFavorite = (
  operation: Operation,
  listingId: string,
): boolean =>
  operation.kind === 'changeFavorites' &&
  hasFavorite(operation.added, listingId);

export const isRemovingFavorite = (
  operation: Operation,
  listingId: string,
): boolean =>
  operation.kind === 'changeFavorites' &&
  operation.removedIds.includes(listingId);
