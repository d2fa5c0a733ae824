import { z } from 'zod';

import { LISTING_STATUSES, listingContentSchema } from '../models/listing';
import { localPhotoSchema } from '../models/photo';

const listingWriteSchema = z.object({
  listingId: z.string(),
  content: listingContentSchema,
  /** The photos of `content.photoIds` that the stored listing does not have yet. */
  newPhotos: z.array(localPhotoSchema.extend({ isUploaded: z.boolean() })),
});

export const publishListingSchema = listingWriteSchema.extend({
  kind: z.literal('publishListing'),
});

export const editListingSchema = listingWriteSchema.extend({
  kind: z.literal('editListing'),
});

export const changeListingStatusSchema = z.object({
  kind: z.literal('changeListingStatus'),
  listingId: z.string(),
  status: z.enum(LISTING_STATUSES),
});
