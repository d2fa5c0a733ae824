import { PUBLIC_STATUSES } from '../../models/listing';
import type {
  IndexQuery,
  IndexValue,
  QueryFilter,
  QueryOrder,
} from '../../repository/ListingIndex';
import { type FieldRange, RANGE_FIELDS, type RangeField } from './ranges';

export const DOCUMENT_ID_FIELD = '__name__';

const getFieldPath = (field: RangeField): string => `search.${field}`;

const buildOrder = (
  field: RangeField,
  direction: QueryOrder['direction'],
): QueryOrder => ({ field: getFieldPath(field), direction });

/** The leading fields of the seven search indexes in firestore.indexes.json. */
const LEADING_ORDERS = {
  newest: [],
  priceAscending: [buildOrder('price', 'asc')],
  priceDescending: [buildOrder('price', 'desc')],
  north: [buildOrder('lat', 'asc'), buildOrder('lng', 'asc')],
  south: [buildOrder('lat', 'desc'), buildOrder('lng', 'asc')],
  east: [buildOrder('lng', 'asc'), buildOrder('lat', 'asc')],
  west: [buildOrder('lng', 'desc'), buildOrder('lat', 'asc')],
};
export type IndexName = keyof typeof LEADING_ORDERS;

const DEFAULT_ORDERS: QueryOrder[] = [
  { field: 'createdAt', direction: 'desc' },
  ...RANGE_FIELDS.map(field => buildOrder(field, 'asc')),
  { field: DOCUMENT_ID_FIELD, direction: 'asc' },
];

/** Ordering by every range field lets one index serve any subset of ranges. */
export const buildOrderBy = (indexName: IndexName): QueryOrder[] => {
  const leadingOrders: QueryOrder[] = LEADING_ORDERS[indexName];
  return [
    ...leadingOrders,
    ...DEFAULT_ORDERS.filter(({ field }) =>
      leadingOrders.every(leading => leading.field !== field),
    ),
  ];
};

/** Intersects the ranges of each field and omits infinite bounds. */
const buildRangeFilters = (ranges: FieldRange[]): QueryFilter[] =>
  RANGE_FIELDS.flatMap((rangeField): QueryFilter[] => {
    const field = getFieldPath(rangeField);
    const fieldRanges = ranges.filter(range => range.field === rangeField);
    const start = Math.max(...fieldRanges.map(range => range.start));
    const end = Math.min(...fieldRanges.map(range => range.end));
    return [
      { field, operator: '>=', value: start },
      { field, operator: '<', value: end },
    ];
  }).filter(({ value }) => Number.isFinite(value));

interface IndexQueryOptions {
  key: string;
  indexName: IndexName;
  ranges: FieldRange[];
  startAfter: IndexValue[] | null;
  limit: number;
}

export const buildIndexQuery = (options: IndexQueryOptions): IndexQuery => ({
  filters: [
    { field: 'search.keys', operator: 'array-contains', value: options.key },
    // A sold listing keeps its keys until the trigger has run.
    { field: 'status', operator: 'in', value: PUBLIC_STATUSES },
    ...buildRangeFilters(options.ranges),
  ],
  orderBy: buildOrderBy(options.indexName),
  startAfter: options.startAfter,
  limit: options.limit,
});
