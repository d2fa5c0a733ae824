import { z } from 'zod';

import { timeSchema } from './time';

export const CATEGORIES = [
  'electronics',
  'furniture',
  'fashion',
  'autoMoto',
  'sport',
  'kids',
  'animals',
  'realEstate',
] as const;
export type Category = (typeof CATEGORIES)[number];

export const CONDITIONS = ['new', 'likeNew', 'used', 'forParts'] as const;
export type Condition = (typeof CONDITIONS)[number];

/** Stored statuses. A draft exists only on the device. */
export const LISTING_STATUSES = [
  'active',
  'reserved',
  'sold',
  'hidden',
  'deleted',
] as const;
export type ListingStatus = (typeof LISTING_STATUSES)[number];

/** Statuses that appear in the feed and in search, and accept messages. */
export const PUBLIC_STATUSES: readonly ListingStatus[] = ['active', 'reserved'];

export const REPORT_REASONS = [
  'scam',
  'prohibited',
  'wrongCategory',
  'other',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

/** The fields that a seller writes when publishing or editing. */
export const listingContentSchema = z.object({
  title: z.string(),
  description: z.string(),
  category: z.enum(CATEGORIES),
  /** Null only in the `animals` category. */
  condition: z.enum(CONDITIONS).nullable(),
  isGiveaway: z.boolean(),
  /** Null exactly when `isGiveaway` is true. */
  priceCents: z.number().nullable(),
  /** The first photo is the cover. */
  photoIds: z.array(z.string()),
  lat: z.number(),
  lng: z.number(),
  town: z.string(),
  aiDescriptionUsed: z.boolean(),
});
export type ListingContent = z.infer<typeof listingContentSchema>;

/** All times in domain models are epoch milliseconds. */
export const listingSchema = listingContentSchema.extend({
  id: z.string(),
  sellerId: z.string(),
  status: z.enum(LISTING_STATUSES),
  hiddenReason: z.enum(REPORT_REASONS).nullable().default(null),
  createdAt: timeSchema,
  updatedAt: timeSchema,
});
export type Listing = z.infer<typeof listingSchema>;

export const isPublicStatus = (status: ListingStatus): boolean =>
  PUBLIC_STATUSES.includes(status);
