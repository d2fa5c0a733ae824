import {
  type DocumentReference,
  type DocumentSnapshot,
  onSnapshot,
  type Query,
} from 'firebase/firestore';
import type { z } from 'zod';

import {
  parseDocument,
  parseDocuments,
  type StoredDocument,
} from '../../domain/models/storedDocument';
import type { Observer, Unsubscribe } from '../../domain/ports/subscription';
import { convertFirebaseError } from './firebaseErrors';

// Offline, the SDK reports its empty memory cache as a result, which would
// overwrite the saved data. Both watchers therefore skip cached snapshots.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

export const estimatePendingTimestamps = (
  snapshot: DocumentSnapshot,
): StoredDocument => ({
  id: snapshot.id,
  data: () => snapshot.data({ serverTimestamps: 'estimate' }),
});

/** Emits null for a missing or malformed document. */
export const watchDocument = <Model>(
  reference: DocumentReference,
  schema: z.ZodType<Model>,
  observer: Observer<Model | null>,
): Unsubscribe =>
  onSnapshot(reference, LISTEN_OPTIONS, {
    next: snapshot => {
      if (!snapshot.metadata.fromCache) {
        observer.next(
          parseDocument(schema, estimatePendingTimestamps(snapshot)),
        );
      }
    },
    error: error => observer.error(convertFirebaseError(error)),
  });

export const watchQuerySnapshots = (
  query: Query,
  observer: Observer<DocumentSnapshot[]>,
): Unsubscribe =>
  onSnapshot(query, LISTEN_OPTIONS, {
    next: snapshot => {
      if (!snapshot.metadata.fromCache) {
        observer.next(snapshot.docs);
      }
    },
    error: error => observer.error(convertFirebaseError(error)),
  });

export const watchQuery = <Model>(
  query: Query,
  schema: z.ZodType<Model>,
  observer: Observer<Model[]>,
): Unsubscribe =>
  watchQuerySnapshots(query, {
    next: snapshots =>
      observer.next(
        parseDocuments(schema, snapshots.map(estimatePendingTimestamps)),
      ),
    error: observer.error,
  });
