import { listingSchema } from '../../models/listing';
import {
  parseDocument,
  type StoredDocument,
} from '../../models/storedDocument';
import type {
  IndexEntry,
  IndexQuery,
  IndexValue,
  SerializedTimestamp,
} from '../../repository/ListingIndex';
import { DOCUMENT_ID_FIELD } from './indexQuery';

interface IndexedDocument extends StoredDocument {
  get(fieldPath: string): IndexValue;
}

export const isTimestampValue = (
  value: unknown,
): value is SerializedTimestamp =>
  typeof value === 'object' && value !== null && 'nanoseconds' in value;

const serializeValue = (value: IndexValue): IndexValue =>
  isTimestampValue(value)
    ? { seconds: value.seconds, nanoseconds: value.nanoseconds }
    : value;

/** Maps a snapshot of either Firestore SDK to an entry of `query`. */
export const parseIndexEntry = (
  snapshot: IndexedDocument,
  query: IndexQuery,
): IndexEntry => ({
  orderValues: query.orderBy.map(({ field }) =>
    field === DOCUMENT_ID_FIELD
      ? snapshot.id
      : serializeValue(snapshot.get(field)),
  ),
  listing: parseDocument(listingSchema, snapshot),
});
