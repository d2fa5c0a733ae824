import { isDeepStrictEqual } from 'node:util';

import {
  type DocumentSnapshot,
  FieldValue,
  type Firestore,
} from 'firebase-admin/firestore';

import {
  isPublicStatus,
  listingSchema,
} from '../../../src/domain/models/listing';
import { parseDocument } from '../../../src/domain/models/storedDocument';
import {
  buildSearchFields,
  type SearchFields,
} from '../../../src/domain/search/plan/searchFields';

const getExpectedFields = (
  snapshot: DocumentSnapshot,
): SearchFields | undefined => {
  const listing = parseDocument(listingSchema, snapshot);
  return listing && isPublicStatus(listing.status)
    ? buildSearchFields(listing)
    : undefined;
};

export const hasStaleSearchFields = (snapshot: DocumentSnapshot): boolean =>
  !isDeepStrictEqual(snapshot.get('search'), getExpectedFields(snapshot));

/**
 * Writes `search` on a public listing and removes it from any other. Events
 * repeat and reorder, so it works from the stored document, not from an event.
 */
export const syncSearchFields = (
  db: Firestore,
  listingId: string,
): Promise<void> =>
  db.runTransaction(async transaction => {
    const snapshot = await transaction.get(
      db.collection('listings').doc(listingId),
    );
    if (hasStaleSearchFields(snapshot)) {
      transaction.update(snapshot.ref, {
        search: getExpectedFields(snapshot) ?? FieldValue.delete(),
      });
    }
  });
