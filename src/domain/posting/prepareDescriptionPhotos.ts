import { DESCRIBE_LISTING_LIMITS } from '../models/callables/describeListing';
import { DomainError } from '../models/errors';
import type { Outbox } from '../outbox/Outbox';
import { findPendingLocalId } from '../outbox/pendingPhotos';
import { prepareModelImage } from '../photos/prepareModelImage';
import type { PhotoPreparationPorts } from '../photos/preparePhoto';
import type { MediaStore } from '../ports/MediaStore';
import { type DraftPhoto, isNewPhoto } from './draft';

interface DescriptionPhotoPorts extends PhotoPreparationPorts {
  mediaStore: MediaStore | null;
  outbox: Pick<Outbox, 'getEntries'>;
}

const getPhotoUri = async (
  { mediaStore, outbox, photoFiles }: DescriptionPhotoPorts,
  photo: DraftPhoto,
): Promise<string> => {
  if (isNewPhoto(photo)) {
    return photoFiles.getUri(photo.localId);
  }
  const pendingLocalId = findPendingLocalId(outbox.getEntries(), photo.photoId);
  if (pendingLocalId !== null) {
    return photoFiles.getUri(pendingLocalId);
  }
  if (!mediaStore) {
    throw new DomainError('mediaStoreMissing', 'mediaStore is null');
  }
  return mediaStore.url(photo.photoId);
};

/**
 * Resolves to the first `photos` as small base64 JPEGs. An unreadable photo is
 * omitted, because a description can be written without it.
 */
export const prepareDescriptionPhotos = async (
  ports: DescriptionPhotoPorts,
  photos: DraftPhoto[],
): Promise<string[]> => {
  const results = await Promise.allSettled(
    photos
      .slice(0, DESCRIBE_LISTING_LIMITS.maxPhotoCount)
      .map(async photo =>
        prepareModelImage(ports.imageEncoder, await getPhotoUri(ports, photo)),
      ),
  );
  return results.flatMap(result =>
    result.status === 'fulfilled' ? [result.value] : [],
  );
};
