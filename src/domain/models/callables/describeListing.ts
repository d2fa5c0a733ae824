import { z } from 'zod';

import { LANGUAGES } from '../language';
import { LIMITS } from '../limits';
import { CATEGORIES, CONDITIONS } from '../listing';
import type { CallableContract } from './contract';
import { deviceIdSchema } from './deviceIdSchema';

export const DESCRIBE_LISTING_LIMITS = {
  maxPhotoCount: 3,
  photoMaxBase64Length: 199_999,
} as const;

/** The bytes FF D8 FF, with which every JPEG file starts. */
const JPEG_BASE64_PREFIX = '/9j/';

const base64JpegSchema = z
  .base64()
  .max(DESCRIBE_LISTING_LIMITS.photoMaxBase64Length)
  .startsWith(JPEG_BASE64_PREFIX);

const requestSchema = z.object({
  title: z.string().trim().min(1).max(LIMITS.titleMaxLength),
  category: z.enum(CATEGORIES).nullable(),
  condition: z.enum(CONDITIONS).nullable(),
  /** The seller's own sentences; may be empty. */
  sellerText: z.string().trim().max(LIMITS.descriptionMaxLength),
  /** Base64 JPEG files without metadata and without a `data:` prefix. */
  photos: z.array(base64JpegSchema).max(DESCRIBE_LISTING_LIMITS.maxPhotoCount),
  language: z.enum(LANGUAGES),
  deviceId: deviceIdSchema,
});
export type DescribeListingRequest = z.infer<typeof requestSchema>;

const responseSchema = z.object({
  description: z.string().min(1).max(LIMITS.descriptionMaxLength),
});
export type DescribeListingResponse = z.infer<typeof responseSchema>;

export const describeListingContract: CallableContract<
  DescribeListingRequest,
  DescribeListingResponse
> = {
  name: 'describeListing',
  requestSchema,
  responseSchema,
  timeoutMs: 35_000,
};
