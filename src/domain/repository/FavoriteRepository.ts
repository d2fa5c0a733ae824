import type { Favorites } from '../models/favorite';
import type { Observer, Unsubscribe } from '../ports/subscription';

export interface FavoriteRepository {
  /** Emits an empty map for a member who has saved nothing. */
  watchFavorites(userId: string, observer: Observer<Favorites>): Unsubscribe;
}
