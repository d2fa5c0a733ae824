import { isPublicStatus } from '../../../../domain/models/listing';
import type { Outbox, OutboxEntry } from '../../../../domain/outbox/Outbox';
import { listLocalPhotoIds } from '../../../../domain/outbox/pendingPhotos';
import type { PhotoFileStore } from '../../../../domain/ports/photoPorts';
import { listLocalIds } from '../../../../domain/posting/draft';
import { discardDraft, removeDraft, useDraftStore } from './draftStore';

const listQueuedLocalIds = (outbox: Outbox): string[] =>
  outbox.getEntries().flatMap(({ operation }) => listLocalPhotoIds(operation));

/** A kill between saving an outbox entry and removing its draft leaves both. */
export const removeQueuedDrafts = (outbox: Outbox): void => {
  const queuedLocalIds = listQueuedLocalIds(outbox);
  for (const { listingId, photos } of useDraftStore.getState().drafts) {
    if (listLocalIds(photos).some(id => queuedLocalIds.includes(id))) {
      removeDraft(listingId);
    }
  }
};

/** Call it only at start-up: later, a screen may hold a photo that nothing saved refers to. */
export const removeUnreferencedFiles = async (
  photoFiles: PhotoFileStore,
  outbox: Outbox,
): Promise<void> => {
  const storedIds = await photoFiles.listIds();
  const { drafts } = useDraftStore.getState();
  const referencedIds = new Set([
    ...listQueuedLocalIds(outbox),
    ...drafts.flatMap(({ photos }) => listLocalIds(photos)),
  ]);
  await Promise.all(
    storedIds
      .filter(localId => !referencedIds.has(localId))
      .map(localId => photoFiles.remove(localId)),
  );
};

/** Removes the entry's files, and the unfinished edit of a listing that it sold or deleted. */
export const cleanUpSettledEntry = async (
  photoFiles: PhotoFileStore,
  { operation, failure }: OutboxEntry,
): Promise<void> => {
  if (
    operation.kind === 'changeListingStatus' &&
    !failure &&
    !isPublicStatus(operation.status)
  ) {
    discardDraft(photoFiles, operation.listingId);
  }
  await Promise.all(
    listLocalPhotoIds(operation).map(localId => photoFiles.remove(localId)),
  );
};
