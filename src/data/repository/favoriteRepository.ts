import { doc, type Firestore } from 'firebase/firestore';
import { z } from 'zod';

import { favoritesSchema } from '../../domain/models/favorite';
import type { FavoriteRepository } from '../../domain/repository/FavoriteRepository';
import { watchDocument } from '../firebase/watchSnapshots';

const favoritesDocumentSchema = z.object({ items: favoritesSchema });

export const createFavoriteRepository = (
  db: Firestore,
): FavoriteRepository => ({
  watchFavorites: (userId, observer) =>
    watchDocument(doc(db, 'favorites', userId), favoritesDocumentSchema, {
      next: document => observer.next(document?.items ?? {}),
      error: observer.error,
    }),
});
