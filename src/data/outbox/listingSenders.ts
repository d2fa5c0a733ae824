import {
  doc,
  type DocumentSnapshot,
  type Firestore,
  getDocFromServer,
  serverTimestamp,
  type WriteBatch,
  writeBatch,
} from 'firebase/firestore';

import { DomainError } from '../../domain/models/errors';
import { buildPhotoId } from '../../domain/models/ids';
import type { ListingWrite } from '../../domain/outbox/listingOperations';
import type { OperationSenders } from '../../domain/outbox/Outbox';
import { uploadPhoto } from '../../domain/photos/uploadPhoto';
import { throwDomainError } from '../firebase/firebaseErrors';
import { commitOnce } from './commitOnce';
import type { SenderDependencies } from './senderDependencies';

/** A trigger renumbers and removes the photo documents that the listing already had. */
const buildBatch = (
  db: Firestore,
  sellerId: string,
  { kind, listingId, content, newPhotos }: ListingWrite,
): WriteBatch => {
  const batch = writeBatch(db);
  const reference = doc(db, 'listings', listingId);
  const fields = { ...content, updatedAt: serverTimestamp() };
  if (kind === 'publishListing') {
    batch.set(reference, {
      ...fields,
      sellerId,
      status: 'active',
      createdAt: serverTimestamp(),
    });
  } else {
    batch.update(reference, fields);
  }
  for (const { localId, width, height } of newPhotos) {
    const photoId = buildPhotoId(sellerId, localId);
    batch.set(doc(db, 'photos', photoId), {
      listingId,
      path: `${listingId}/${photoId}`,
      width,
      height,
      order: content.photoIds.indexOf(photoId),
    });
  }
  return batch;
};

const isWriteStored = (
  snapshot: DocumentSnapshot,
  sellerId: string,
  { kind, content }: ListingWrite,
): boolean =>
  kind === 'publishListing'
    ? snapshot.get('sellerId') === sellerId
    : Object.entries(content).every(
        ([field, value]) =>
          JSON.stringify(snapshot.get(field)) === JSON.stringify(value),
      );

/** An edit from another device may have removed a photo, and with it its file. */
const assertPhotosExist = (
  storedPhotoIds: string[],
  sellerId: string,
  { content, newPhotos }: ListingWrite,
): void => {
  const knownPhotoIds = [
    ...storedPhotoIds,
    ...newPhotos.map(({ localId }) => buildPhotoId(sellerId, localId)),
  ];
  const missingId = content.photoIds.find(id => !knownPhotoIds.includes(id));
  if (missingId) {
    throw new DomainError('conflict', `Photo ${missingId} no longer exists`);
  }
};

export const createListingSenders = ({
  db,
  ...uploadPorts
}: SenderDependencies): OperationSenders<'publishListing' | 'editListing'> => {
  const sendWrite = async (
    sellerId: string,
    write: ListingWrite,
  ): Promise<void> => {
    const { listingId } = write;
    const reference = doc(db, 'listings', listingId);
    const snapshot = await getDocFromServer(reference).catch(throwDomainError);
    const storedPhotoIds: string[] = snapshot.get('photoIds') ?? [];
    assertPhotosExist(storedPhotoIds, sellerId, write);

    for (const { localId, isUploaded } of write.newPhotos) {
      // A replay must not fail on a photo that is already published.
      const isStored = storedPhotoIds.includes(buildPhotoId(sellerId, localId));
      if (!isUploaded && !isStored) {
        await uploadPhoto(uploadPorts, {
          ownerId: sellerId,
          listingId,
          localId,
        });
      }
    }
    await commitOnce(
      buildBatch(db, sellerId, write).commit(),
      reference,
      stored => isWriteStored(stored, sellerId, write),
    );
  };
  return { publishListing: sendWrite, editListing: sendWrite };
};
