import {
  collection,
  type Firestore,
  getCountFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  type Query,
  query,
  startAfter,
  Timestamp,
  where,
} from 'firebase/firestore';

import type {
  IndexQuery,
  IndexValue,
  ListingIndex,
} from '../../domain/repository/ListingIndex';
import {
  isTimestampValue,
  parseIndexEntry,
} from '../../domain/search/plan/indexEntry';
import { throwDomainError } from '../firebase/firebaseErrors';

const deserializeValue = (value: IndexValue): unknown =>
  isTimestampValue(value)
    ? new Timestamp(value.seconds, value.nanoseconds)
    : value;

const buildQuery = (db: Firestore, indexQuery: IndexQuery): Query =>
  query(
    collection(db, 'listings'),
    ...indexQuery.filters.map(({ field, operator, value }) =>
      where(field, operator, value),
    ),
    ...indexQuery.orderBy.map(({ field, direction }) =>
      orderBy(field, direction),
    ),
    ...(indexQuery.startAfter
      ? [startAfter(...indexQuery.startAfter.map(deserializeValue))]
      : []),
    limit(indexQuery.limit),
  );

export const createListingIndex = (db: Firestore): ListingIndex => ({
  readEntries: async indexQuery => {
    // Offline, getDocs would succeed with no documents.
    const snapshot = await getDocsFromServer(buildQuery(db, indexQuery)).catch(
      throwDomainError,
    );
    return snapshot.docs.map(doc => parseIndexEntry(doc, indexQuery));
  },
  countEntries: async indexQuery => {
    const snapshot = await getCountFromServer(buildQuery(db, indexQuery)).catch(
      throwDomainError,
    );
    return snapshot.data().count;
  },
});
