import { DomainError } from '../models/errors';
import { buildPhotoId } from '../models/ids';
import type { MediaStore } from '../ports/MediaStore';
import type { PhotoFileStore } from '../ports/photoPorts';

export interface PhotoUploadPorts {
  mediaStore: MediaStore | null;
  photoFiles: PhotoFileStore;
}

export interface PhotoUpload {
  ownerId: string;
  listingId: string;
  localId: string;
}

const RETRY_DELAYS_MS = [250, 500, 1000];

const retryWithBackoff = async (action: () => Promise<void>): Promise<void> => {
  for (const delayMs of RETRY_DELAYS_MS) {
    try {
      return await action();
    } catch {
      await new Promise<void>(resolve => setTimeout(resolve, delayMs));
    }
  }
  return action();
};

/**
 * Uploads a prepared photo under `buildPhotoId(ownerId, localId)`.
 * Rejects with `mediaStoreMissing`, or with `uploadFailed` after three retries.
 */
export const uploadPhoto = async (
  { mediaStore, photoFiles }: PhotoUploadPorts,
  { ownerId, listingId, localId }: PhotoUpload,
  onProgress?: (fraction: number) => void,
): Promise<void> => {
  if (!mediaStore) {
    throw new DomainError('mediaStoreMissing', 'mediaStore is null');
  }
  const photoId = buildPhotoId(ownerId, localId);
  try {
    const bytes = await photoFiles.read(localId);
    await retryWithBackoff(() =>
      mediaStore.put(listingId, { photoId, bytes }, onProgress),
    );
  } catch (error) {
    throw new DomainError(
      'uploadFailed',
      `Uploading photo ${photoId} failed: ${error}`,
    );
  }
};
