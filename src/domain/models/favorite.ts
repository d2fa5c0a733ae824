import { z } from 'zod';

export const favoriteSchema = z.object({
  savedAt: z.number(),
  deviceId: z.string(),
  /** The listing's price when it was saved. */
  priceCents: z.number().nullable(),
});
export type Favorite = z.infer<typeof favoriteSchema>;

/** Favorites by listing id. */
export const favoritesSchema = z.record(z.string(), favoriteSchema);
export type Favorites = z.infer<typeof favoritesSchema>;
