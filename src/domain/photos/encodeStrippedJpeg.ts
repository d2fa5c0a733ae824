import { DomainError } from '../models/errors';
import type { ImageEncoder } from '../ports/photoPorts';
import { type Jpeg, stripJpegMetadata } from './stripJpegMetadata';

interface JpegLimits {
  maxSidePixels: number;
  maxBytes: number;
}

/** Tried in order until the result fits. `scale` multiplies `maxSidePixels`. */
const ENCODING_ATTEMPTS = [
  { scale: 1, quality: 0.8 },
  { scale: 1, quality: 0.6 },
  { scale: 0.75, quality: 0.6 },
  { scale: 0.5, quality: 0.5 },
];

/** Rejects with `invalidImage` when `uri` cannot be encoded within the limits. */
export const encodeStrippedJpeg = async (
  imageEncoder: ImageEncoder,
  uri: string,
  { maxSidePixels, maxBytes }: JpegLimits,
): Promise<Jpeg> => {
  for (const { scale, quality } of ENCODING_ATTEMPTS) {
    const jpeg = await imageEncoder
      .encodeJpeg(uri, { maxSidePixels: maxSidePixels * scale, quality })
      .then(stripJpegMetadata)
      .catch(error => {
        throw new DomainError('invalidImage', `Encoding failed: ${error}`);
      });
    const longSidePixels = Math.max(jpeg.width, jpeg.height);
    if (jpeg.bytes.length <= maxBytes && longSidePixels <= maxSidePixels) {
      return jpeg;
    }
  }
  throw new DomainError(
    'invalidImage',
    `No encoding fits maxSidePixels=${maxSidePixels} and maxBytes=${maxBytes}`,
  );
};
