import {
  type Firestore,
  type Query,
  Timestamp,
} from 'firebase-admin/firestore';

import type {
  IndexQuery,
  IndexValue,
  ListingIndex,
} from '../../../src/domain/repository/ListingIndex';
import {
  isTimestampValue,
  parseIndexEntry,
} from '../../../src/domain/search/plan/indexEntry';

const deserializeValue = (value: IndexValue): unknown =>
  isTimestampValue(value)
    ? new Timestamp(value.seconds, value.nanoseconds)
    : value;

const buildQuery = (db: Firestore, indexQuery: IndexQuery): Query => {
  let query = db.collection('listings').limit(indexQuery.limit);
  for (const { field, operator, value } of indexQuery.filters) {
    query = query.where(field, operator, value);
  }
  for (const { field, direction } of indexQuery.orderBy) {
    query = query.orderBy(field, direction);
  }
  return indexQuery.startAfter
    ? query.startAfter(...indexQuery.startAfter.map(deserializeValue))
    : query;
};

export const createAdminListingIndex = (db: Firestore): ListingIndex => ({
  readEntries: async indexQuery => {
    const snapshot = await buildQuery(db, indexQuery).get();
    return snapshot.docs.map(doc => parseIndexEntry(doc, indexQuery));
  },
  countEntries: async indexQuery => {
    const snapshot = await buildQuery(db, indexQuery).count().get();
    return snapshot.data().count;
  },
});
