import { z } from 'zod';

/** A photo in the MediaStore. */
export const photoSchema = z.object({
  id: z.string(),
  width: z.number(),
  height: z.number(),
});
export type Photo = z.infer<typeof photoSchema>;

/** An upright, resized JPEG without metadata, kept in the PhotoFileStore. */
export const localPhotoSchema = z.object({
  localId: z.string(),
  width: z.number(),
  height: z.number(),
});
export type LocalPhoto = z.infer<typeof localPhotoSchema>;
