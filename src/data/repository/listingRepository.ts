import { doc, type Firestore } from 'firebase/firestore';

import { getFailure } from '../../domain/models/errors';
import { ID_PATTERN } from '../../domain/models/ids';
import { listingSchema } from '../../domain/models/listing';
import type { ListingRepository } from '../../domain/repository/ListingRepository';
import { watchDocument } from '../firebase/watchSnapshots';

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
});
