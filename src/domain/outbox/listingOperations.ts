import { z } from 'zod';

import { LISTING_STATUSES, listingContentSchema } from '../models/listing';
import { localPhotoSchema } from '../models/photo';

export const newPhotoSchema = localPhotoSchema.extend({
  isUploaded: z.boolean(),
});
export type NewPhoto = z.infer<typeof newPhotoSchema>;

const listingWriteSchema = z.object({
  listingId: z.string(),
  content: listingContentSchema,
  /** The photos of `content.photoIds` that the stored listing does not have yet. */
  newPhotos: z.array(newPhotoSchema),
});

export const publishListingSchema = listingWriteSchema.extend({
  kind: z.literal('publishListing'),
});

export const editListingSchema = listingWriteSchema.extend({
  kind: z.literal('editListing'),
});

export type ListingWrite = z.infer<
  typeof publishListingSchema | typeof editListingSchema
>;

export const changeListingStatusSchema = z.object({
  kind: z.literal('changeListingStatus'),
  listingId: z.string(),
  status: z.enum(LISTING_STATUSES),
});
