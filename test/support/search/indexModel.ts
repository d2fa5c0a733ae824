import { LIMITS } from '../../../src/domain/models/limits';
import type {
  IndexQuery,
  ListingIndex,
  QueryOrder,
} from '../../../src/domain/repository/ListingIndex';
import {
  type IndexTable,
  scanIndex,
  sortAllRows,
  type SortedRows,
} from './indexTable';

export interface QueryRecord {
  query: IndexQuery;
  documentCount: number;
  billedReads: number;
  /** Queries in flight together share a number, counted from 1. */
  roundTrip: number;
}

export interface RecordingIndex extends ListingIndex {
  records: QueryRecord[];
}

export interface IndexModel {
  getOrderedRows(key: string, orderBy: QueryOrder[]): Uint32Array;
  /** Returns an index with an empty query log. */
  openIndex(): RecordingIndex;
}

const INDEX_ENTRIES_PER_READ = 1000;

export const getQueryKey = ({ filters }: IndexQuery): string =>
  String(filters.find(filter => filter.operator === 'array-contains')?.value);

const getOrCompute = <Value>(
  cache: Map<string, Value>,
  cacheKey: string,
  compute: () => Value,
): Value => {
  const value = cache.get(cacheKey) ?? compute();
  cache.set(cacheKey, value);
  return value;
};

/** An in-memory model of Firestore's composite index scans and of their billing. */
export const createIndexModel = (table: IndexTable): IndexModel => {
  const sortedRowsCache = new Map<string, SortedRows>();
  const orderedRowsCache = new Map<string, Uint32Array>();

  const getOrderedRows = (key: string, orderBy: QueryOrder[]): Uint32Array =>
    getOrCompute(orderedRowsCache, JSON.stringify([key, orderBy]), () => {
      const { ranksByRow, rowsByRank } = getOrCompute(
        sortedRowsCache,
        JSON.stringify(orderBy),
        () => sortAllRows(table, orderBy),
      );
      return table
        .getRowsWithKey(key)
        .map(row => ranksByRow[row]!)
        .sort()
        .map(rank => rowsByRank[rank]!);
    });

  const openIndex = (): RecordingIndex => {
    const records: QueryRecord[] = [];
    let completedRoundTrips = 0;

    const runQuery = async (
      query: IndexQuery,
      returnsDocuments: boolean,
    ): Promise<number[]> => {
      if (!(query.limit >= 1 && query.limit <= LIMITS.maxListingQueryLimit)) {
        throw new Error(`The rules refuse a query with limit ${query.limit}.`);
      }
      const orderedRows = getOrderedRows(getQueryKey(query), query.orderBy);
      const { rows, entryCount } = scanIndex(table, orderedRows, query);
      const documentCount = returnsDocuments ? rows.length : 0;
      const indexReads = Math.ceil(entryCount / INDEX_ENTRIES_PER_READ);
      const billedReads = Math.max(1, documentCount + indexReads);
      const roundTrip = completedRoundTrips + 1;
      records.push({ query, documentCount, billedReads, roundTrip });
      await Promise.resolve();
      completedRoundTrips = Math.max(completedRoundTrips, roundTrip);
      return rows;
    };

    return {
      records,
      readEntries: async query =>
        (await runQuery(query, true)).map(row => ({
          orderValues: query.orderBy.map(({ field }) =>
            table.getColumnReader(field)(row),
          ),
          listing: table.getListing(row),
        })),
      countEntries: async query => (await runQuery(query, false)).length,
    };
  };

  return { getOrderedRows, openIndex };
};
