import { DomainError } from '../models/errors';
import { createId } from '../models/ids';
import { LIMITS } from '../models/limits';
import type { LocalPhoto } from '../models/photo';
import type { ImageEncoder, PhotoFileStore } from '../ports/photoPorts';
import { encodeStrippedJpeg } from './encodeStrippedJpeg';

export interface PhotoPreparationPorts {
  imageEncoder: ImageEncoder;
  photoFiles: PhotoFileStore;
}

/**
 * Stores the image at `sourceUri` as an upright JPEG without metadata.
 * Rejects with `invalidImage` or `storageWriteFailed`.
 */
export const preparePhoto = async (
  { imageEncoder, photoFiles }: PhotoPreparationPorts,
  sourceUri: string,
): Promise<LocalPhoto> => {
  const jpeg = await encodeStrippedJpeg(imageEncoder, sourceUri, {
    maxSidePixels: LIMITS.photoMaxSidePixels,
    maxBytes: LIMITS.photoMaxBytes,
  });
  const localId = createId();
  try {
    await photoFiles.write(localId, jpeg.bytes);
  } catch (error) {
    throw new DomainError(
      'storageWriteFailed',
      `Writing photo ${localId} failed: ${error}`,
    );
  }
  return { localId, width: jpeg.width, height: jpeg.height };
};
