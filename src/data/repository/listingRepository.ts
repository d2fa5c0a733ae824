import {
  collection,
  doc,
  documentId,
  type Firestore,
  getDocsFromServer,
  limit,
  orderBy,
  type Query,
  query,
  type QueryDocumentSnapshot,
  startAfter,
  Timestamp,
  where,
} from 'firebase/firestore';

import { getFailure } from '../../domain/models/errors';
import { ID_PATTERN } from '../../domain/models/ids';
import {
  listingSchema,
  type ListingStatus,
  PUBLIC_STATUSES,
} from '../../domain/models/listing';
import { parseDocuments } from '../../domain/models/storedDocument';
import type {
  ListingRepository,
  SellerCursor,
} from '../../domain/repository/ListingRepository';
import { throwDomainError } from '../firebase/firebaseErrors';
import {
  estimatePendingTimestamps,
  watchDocument,
  watchQuerySnapshots,
} from '../firebase/watchSnapshots';

export const SELLER_PAGE_SIZE = 20;

const buildSellerQuery = (
  db: Firestore,
  sellerId: string,
  statuses: readonly ListingStatus[],
): Query =>
  query(
    collection(db, 'listings'),
    where('sellerId', '==', sellerId),
    where('status', 'in', statuses),
    orderBy('createdAt', 'desc'),
    orderBy(documentId(), 'desc'),
  );

const buildCursor = (snapshot: QueryDocumentSnapshot): SellerCursor => {
  const { seconds, nanoseconds }: Timestamp = snapshot.get('createdAt');
  return { seconds, nanoseconds, listingId: snapshot.id };
};

export const createListingRepository = (db: Firestore): ListingRepository => ({
  watchListing: (listingId, observer) => {
    // An id from a mistyped link may not be a valid document path.
    if (!ID_PATTERN.test(listingId)) {
      observer.next(null);
      return () => {};
    }
    return watchDocument(doc(db, 'listings', listingId), listingSchema, {
      next: observer.next,
      error: error =>
        getFailure(error).code === 'permissionDenied'
          ? observer.next(null)
          : observer.error(error),
    });
  },

  watchOwnListings: ({ userId, status, maxCount }, observer) =>
    watchQuerySnapshots(
      query(buildSellerQuery(db, userId, [status]), limit(maxCount + 1)),
      {
        next: snapshots =>
          observer.next({
            listings: parseDocuments(
              listingSchema,
              snapshots.slice(0, maxCount).map(estimatePendingTimestamps),
            ),
            maxCount,
            hasMore: snapshots.length > maxCount,
          }),
        error: observer.error,
      },
    ),

  getSellerPage: async (sellerId, cursor) => {
    const firstPageQuery = query(
      buildSellerQuery(db, sellerId, PUBLIC_STATUSES),
      limit(SELLER_PAGE_SIZE),
    );
    const pageQuery = cursor
      ? query(
          firstPageQuery,
          startAfter(
            new Timestamp(cursor.seconds, cursor.nanoseconds),
            cursor.listingId,
          ),
        )
      : firstPageQuery;
    const { docs } = await getDocsFromServer(pageQuery).catch(throwDomainError);
    const lastOfFullPage = docs[SELLER_PAGE_SIZE - 1];
    return {
      listings: parseDocuments(listingSchema, docs),
      nextCursor: lastOfFullPage ? buildCursor(lastOfFullPage) : null,
    };
  },
});
