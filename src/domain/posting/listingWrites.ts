import { buildPhotoId } from '../models/ids';
import type { ListingWrite } from '../outbox/listingOperations';
import type { Operation, Outbox, OutboxEntry } from '../outbox/Outbox';
import { isEntryOfListing } from '../listings/applyPendingEntries';
import { listLocalPhotoIds } from '../outbox/pendingPhotos';
import { type Draft, isNewPhoto } from './draft';
import type { ListingFields } from './listingForm';

export const isListingWrite = (
  operation: Operation,
): operation is ListingWrite =>
  operation.kind === 'publishListing' || operation.kind === 'editListing';

export const buildListingWrite = (
  draft: Draft,
  fields: ListingFields,
  sellerId: string,
): ListingWrite => ({
  kind: draft.kind === 'new' ? 'publishListing' : 'editListing',
  listingId: draft.listingId,
  content: {
    ...fields,
    photoIds: draft.photos.map(photo =>
      isNewPhoto(photo) ? buildPhotoId(sellerId, photo.localId) : photo.photoId,
    ),
    aiDescriptionUsed: draft.hasEarlierAiText || draft.aiReview !== null,
  },
  newPhotos: draft.photos.filter(isNewPhoto),
});

const listEntries = (outbox: Outbox, listingId: string): OutboxEntry[] =>
  outbox.getEntries().filter(entry => isEntryOfListing(entry, listingId));

/** Newest first: the failed head blocks its queue until the last call. */
const discardEntries = (outbox: Outbox, entries: OutboxEntry[]): void =>
  [...entries].reverse().forEach(entry => outbox.discard(entry.id));

const mergeWrites = (
  undeliveredWrites: ListingWrite[],
  write: ListingWrite,
  sellerId: string,
): ListingWrite => ({
  ...write,
  kind: undeliveredWrites[0]?.kind ?? write.kind,
  newPhotos: [...undeliveredWrites, write]
    .flatMap(({ newPhotos }) => newPhotos)
    .filter(({ localId }) =>
      write.content.photoIds.includes(buildPhotoId(sellerId, localId)),
    ),
});

/**
 * Queues `write`. When a failed write blocks the listing's queue, `write`
 * replaces it. Resolves to the local ids of the photos that this left unused.
 */
export const enqueueListingWrite = async (
  outbox: Outbox,
  sellerId: string,
  write: ListingWrite,
): Promise<string[]> => {
  const entries = listEntries(outbox, write.listingId);
  const blockedEntries = entries[0]?.failure ? entries : [];
  const blockedOperations = blockedEntries.map(entry => entry.operation);
  const mergedWrite = mergeWrites(
    blockedOperations.filter(isListingWrite),
    write,
    sellerId,
  );
  const statusChanges = blockedOperations.filter(
    operation => !isListingWrite(operation),
  );
  for (const operation of [mergedWrite, ...statusChanges]) {
    await outbox.enqueue(sellerId, operation);
  }
  discardEntries(outbox, blockedEntries);

  const usedLocalIds = listLocalPhotoIds(mergedWrite);
  return blockedOperations
    .flatMap(listLocalPhotoIds)
    .filter(localId => !usedLocalIds.includes(localId));
};

/**
 * Discards a listing's failed write with the entries that depend on it.
 * Returns the local ids of their photos.
 */
export const discardFailedWrite = (
  outbox: Outbox,
  { kind, listingId }: ListingWrite,
): string[] => {
  const entries = listEntries(outbox, listingId).filter(
    ({ operation }) => kind === 'publishListing' || isListingWrite(operation),
  );
  discardEntries(outbox, entries);
  return entries.flatMap(({ operation }) => listLocalPhotoIds(operation));
};
