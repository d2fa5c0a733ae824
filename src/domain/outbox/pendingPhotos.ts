import { buildPhotoId } from '../models/ids';
import type { Operation, OutboxEntry } from './Outbox';

/** Returns the ids of the PhotoFileStore files that `operation` still needs. */
export const listLocalPhotoIds = (operation: Operation): string[] => {
  if ('newPhotos' in operation) {
    return operation.newPhotos.map(photo => photo.localId);
  }
  return operation.kind === 'sendMessage' && operation.photo
    ? [operation.photo.localId]
    : [];
};

export const findPendingLocalId = (
  entries: OutboxEntry[],
  photoId: string | null | undefined,
): string | null => {
  for (const { userId, operation } of entries) {
    const localId = listLocalPhotoIds(operation).find(
      id => buildPhotoId(userId, id) === photoId,
    );
    if (localId) {
      return localId;
    }
  }
  return null;
};
