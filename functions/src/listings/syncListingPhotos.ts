import type { DocumentSnapshot } from 'firebase-admin/firestore';

import type { ServerContext } from '../serverContext';

/** Returns the photos that a listing needs: none once it is deleted or missing. */
export const listUsedPhotoIds = (listing: DocumentSnapshot): string[] =>
  listing.get('status') === 'deleted' ? [] : (listing.get('photoIds') ?? []);

/**
 * Renumbers the listing's photo documents, and removes the documents and files
 * that it no longer uses. It reads the current listing, so it can run twice or late.
 */
export const syncListingPhotos = async (
  { db, mediaRemover }: ServerContext,
  listingId: string,
  previousPhotoIds: string[],
): Promise<void> => {
  const usedPhotoIds = await db.runTransaction(async transaction => {
    const photoIds = listUsedPhotoIds(
      await transaction.get(db.doc(`listings/${listingId}`)),
    );
    const photos = await transaction.get(
      db.collection('photos').where('listingId', '==', listingId),
    );
    for (const photo of photos.docs) {
      const order = photoIds.indexOf(photo.id);
      if (order === -1) {
        transaction.delete(photo.ref);
      } else if (order !== photo.get('order')) {
        transaction.update(photo.ref, { order });
      }
    }
    return photoIds;
  });
  await Promise.all(
    previousPhotoIds
      .filter(photoId => !usedPhotoIds.includes(photoId))
      .map(photoId => mediaRemover?.remove(photoId)),
  );
};
