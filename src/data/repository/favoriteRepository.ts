import type { Firestore } from 'firebase/firestore';

import type { FavoriteRepository } from '../../domain/repository/FavoriteRepository';

export const createFavoriteRepository = (
  _db: Firestore,
): FavoriteRepository => ({});
