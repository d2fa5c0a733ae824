import type { Listing } from '../../../src/domain/models/listing';
import type {
  IndexQuery,
  QueryFilter,
  QueryOrder,
} from '../../../src/domain/repository/ListingIndex';

export type ColumnReader = (row: number) => number | string;

/** Documents as numbered rows, so that a million fit in typed arrays. */
export interface IndexTable {
  rowCount: number;
  getRowsWithKey(key: string): Uint32Array;
  getColumnReader(fieldPath: string): ColumnReader;
  getListing(row: number): Listing | null;
}

const compareValues = (left: number | string, right: number | string): number =>
  Number(left > right) - Number(left < right);

const getSign = ({ direction }: QueryOrder): number =>
  direction === 'asc' ? 1 : -1;

/** Binary search for the first row that satisfies a monotonic predicate. */
const findPartitionIndex = (
  rows: Uint32Array,
  predicate: (row: number) => boolean,
): number => {
  let [low, high] = [0, rows.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    [low, high] = predicate(rows[middle]!) ? [low, middle] : [middle + 1, high];
  }
  return low;
};

const compileFilters = (
  table: IndexTable,
  filters: QueryFilter[],
): ((row: number) => boolean) => {
  const predicates = filters
    .filter(({ operator }) => operator !== 'array-contains')
    .map(({ field, operator, value }) => {
      const readValue = table.getColumnReader(field);
      if (operator === 'in') {
        return (row: number) => (value as unknown[]).includes(readValue(row));
      }
      return operator === '>='
        ? (row: number) => readValue(row) >= value
        : (row: number) => readValue(row) < value;
    });
  return row => predicates.every(predicate => predicate(row));
};

const isAfterCursor = (
  table: IndexTable,
  { orderBy, startAfter }: IndexQuery,
  row: number,
): boolean => {
  const differences = startAfter?.map((value, index) => {
    const order = orderBy[index]!;
    const rowValue = table.getColumnReader(order.field)(row);
    return getSign(order) * compareValues(rowValue, value as number | string);
  });
  return !differences || differences.find(Boolean) === 1;
};

/**
 * Only the cursor and the range of the leading field narrow a scan. Every entry
 * between them is read, and billed, even if another filter rejects it.
 */
export const scanIndex = (
  table: IndexTable,
  orderedRows: Uint32Array,
  query: IndexQuery,
): { rows: number[]; entryCount: number } => {
  const { field, direction } = query.orderBy[0]!;
  const compileBound = (operator: string): ((row: number) => boolean) =>
    compileFilters(
      table,
      query.filters.filter(
        filter => filter.field === field && filter.operator === operator,
      ),
    );
  const isAfterStart = compileBound(direction === 'asc' ? '>=' : '<');
  const isBeforeEnd = compileBound(direction === 'asc' ? '<' : '>=');
  const isMatch = compileFilters(table, query.filters);
  const startIndex = findPartitionIndex(
    orderedRows,
    row => isAfterStart(row) && isAfterCursor(table, query, row),
  );
  const endIndex = findPartitionIndex(orderedRows, row => !isBeforeEnd(row));

  const rows: number[] = [];
  let index = startIndex;
  for (; index < endIndex && rows.length < query.limit; index++) {
    if (isMatch(orderedRows[index]!)) {
      rows.push(orderedRows[index]!);
    }
  }
  return { rows, entryCount: index - startIndex };
};

export interface SortedRows {
  rowsByRank: Uint32Array;
  ranksByRow: Uint32Array;
}

export const sortAllRows = (
  table: IndexTable,
  orderBy: QueryOrder[],
): SortedRows => {
  const columns = orderBy.map(order => ({
    readValue: table.getColumnReader(order.field),
    sign: getSign(order),
  }));
  const rows = Array.from({ length: table.rowCount }, (_, row) => row);
  rows.sort((left, right) => {
    for (const { readValue, sign } of columns) {
      const difference = compareValues(readValue(left), readValue(right));
      if (difference !== 0) {
        return sign * difference;
      }
    }
    return 0;
  });
  const ranksByRow = new Uint32Array(table.rowCount);
  rows.forEach((row, rank) => {
    ranksByRow[row] = rank;
  });
  return { rowsByRank: Uint32Array.from(rows), ranksByRow };
};
