import { z } from 'zod';

const favoriteSchema = z.object({
  savedAt: z.number(),
  deviceId: z.string(),
  /** The listing's price when it was saved. */
  priceCents: z.number().nullable(),
});
export type Favorite = z.infer<typeof favoriteSchema>;

/**
 * Favorites by listing id. The rules cannot validate single entries, so a
 * malformed one is kept and listed last, where the user can remove it.
 */
export const favoritesSchema = z.record(
  z.string(),
  favoriteSchema.catch({ savedAt: 0, deviceId: '', priceCents: null }),
);
export type Favorites = z.infer<typeof favoritesSchema>;
