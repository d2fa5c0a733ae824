import type { Listing } from '../models/listing';

/** A Firestore timestamp as JSON. Epoch ms would drop its microseconds. */
export interface SerializedTimestamp {
  seconds: number;
  nanoseconds: number;
}

export type IndexValue = number | string | SerializedTimestamp;

export interface QueryFilter {
  field: string;
  operator: 'array-contains' | 'in' | '>=' | '<';
  value: number | string | readonly string[];
}

export interface QueryOrder {
  field: string;
  direction: 'asc' | 'desc';
}

/** A Firestore query on `listings`, as plain data. */
export interface IndexQuery {
  filters: QueryFilter[];
  orderBy: QueryOrder[];
  /** Values of the leading `orderBy` fields. */
  startAfter: IndexValue[] | null;
  limit: number;
}

export interface IndexEntry {
  /** The document's values of the query's `orderBy` fields. */
  orderValues: IndexValue[];
  /** Null for a malformed document. */
  listing: Listing | null;
}

export interface ListingIndex {
  readEntries(query: IndexQuery): Promise<IndexEntry[]>;
  /** Counts no further than `query.limit`. */
  countEntries(query: IndexQuery): Promise<number>;
}
