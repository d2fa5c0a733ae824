import { z } from 'zod';

import { favoritesSchema } from '../models/favorite';

export const changeFavoritesSchema = z.object({
  kind: z.literal('changeFavorites'),
  added: favoritesSchema,
  removedIds: z.array(z.string()),
});
