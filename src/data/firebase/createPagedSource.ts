import {
  documentId,
  type DocumentSnapshot,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  type Query,
  startAfter,
  Timestamp,
} from 'firebase/firestore';
import type { z } from 'zod';

import type { Page, PagedSource } from '../../domain/chat/paging';
import { parseDocuments } from '../../domain/models/storedDocument';
import { throwDomainError } from './firebaseErrors';
import { watchQuerySnapshots } from './watchSnapshots';

interface PagedQuery<Item, TimeField> {
  baseQuery: Query;
  schema: z.ZodType<Item>;
  timeField: TimeField;
  pageSize: number;
}

export const createPagedSource = <
  TimeField extends string,
  Item extends { id: string } & Record<TimeField, number>,
>({
  baseQuery,
  schema,
  timeField,
  pageSize,
}: PagedQuery<Item, TimeField>): PagedSource<Item> => {
  const pageQuery = query(
    baseQuery,
    orderBy(timeField, 'desc'),
    orderBy(documentId(), 'desc'),
    limit(pageSize),
  );

  const buildPage = (snapshots: DocumentSnapshot[]): Page<Item> => {
    // The outbox shows a write until the server has acknowledged it.
    const items = parseDocuments(
      schema,
      snapshots.filter(snapshot => !snapshot.metadata.hasPendingWrites),
    );
    const oldestItem = items.at(-1);
    return {
      items,
      olderCursor:
        oldestItem && snapshots.length === pageSize
          ? { time: oldestItem[timeField], id: oldestItem.id }
          : null,
    };
  };

  return {
    getTime: item => item[timeField],
    watchLatestPage: observer =>
      watchQuerySnapshots(pageQuery, {
        next: snapshots => observer.next(buildPage(snapshots)),
        error: observer.error,
      }),
    getOlderPage: async ({ time, id }) => {
      const { docs } = await getDocsFromServer(
        query(pageQuery, startAfter(Timestamp.fromMillis(time), id)),
      ).catch(throwDomainError);
      return buildPage(docs);
    },
  };
};
