import { fromByteArray } from 'base64-js';

import type { ImageEncoder } from '../ports/photoPorts';
import { encodeStrippedJpeg } from './encodeStrippedJpeg';

/** Base64 needs 4 characters for 3 bytes, so the result has at most 196,000. */
const MODEL_IMAGE_LIMITS = { maxSidePixels: 512, maxBytes: 147_000 };

/** Resolves to a small base64 JPEG of the image at `uri`, without metadata. */
export const prepareModelImage = async (
  imageEncoder: ImageEncoder,
  uri: string,
): Promise<string> => {
  const jpeg = await encodeStrippedJpeg(imageEncoder, uri, MODEL_IMAGE_LIMITS);
  return fromByteArray(jpeg.bytes);
};
