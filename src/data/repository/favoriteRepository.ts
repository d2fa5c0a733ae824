import { doc, type Firestore } from 'firebase/firestore';
import { z } from 'zod';

import { favoriteSchema } from '../../domain/models/favorite';
import type { FavoriteRepository } from '../../domain/repository/FavoriteRepository';
import { watchDocument } from '../firebase/watchSnapshots';

// The rules cannot validate single entries. A malformed one still counts towards
// the limit, so it is listed last, where the member can remove it.
const favoritesDocumentSchema = z.object({
  items: z.record(
    z.string(),
    favoriteSchema.catch({ savedAt: 0, deviceId: '', priceCents: null }),
  ),
});

export const createFavoriteRepository = (
  db: Firestore,
): FavoriteRepository => ({
  watchFavorites: (userId, observer) =>
    watchDocument(doc(db, 'favorites', userId), favoritesDocumentSchema, {
      next: document => observer.next(document?.items ?? {}),
      error: observer.error,
    }),
});
