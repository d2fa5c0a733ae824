import { fromByteArray } from 'base64-js';

import { encodeStrippedJpeg } from './encodeStrippedJpeg';
import type { PhotoPreparationPorts } from './preparePhoto';

/** Base64 needs 4 characters for 3 bytes, so the result has at most 196,000. */
const MODEL_IMAGE_LIMITS = { maxSidePixels: 512, maxBytes: 147_000 };

/** Resolves to a small base64 JPEG of a prepared photo, without metadata. */
export const prepareModelImage = async (
  { imageEncoder, photoFiles }: PhotoPreparationPorts,
  localId: string,
): Promise<string> => {
  const uri = await photoFiles.getUri(localId);
  const jpeg = await encodeStrippedJpeg(imageEncoder, uri, MODEL_IMAGE_LIMITS);
  return fromByteArray(jpeg.bytes);
};
