import { isDeepStrictEqual } from 'node:util';

import indexConfig from '../../../firestore.indexes.json';

// The emulator enforces neither composite indexes nor query limits. These checks
// take a query as `{ filters: [{ field, operator, value }], orderBy: [{ field, direction }] }`.

const EQUALITY_OPERATORS = ['==', 'in'];
const ARRAY_OPERATORS = ['array-contains', 'array-contains-any'];
const INDEX_ORDERS = { asc: 'ASCENDING', desc: 'DESCENDING' };

const MAX_RANGE_FIELD_COUNT = 10;
const MAX_DISJUNCTION_COUNT = 30;
const MAX_QUERY_COMPONENT_COUNT = 100;

const listFields = (filters, isIncluded) =>
  [
    ...new Set(
      filters
        .filter(({ operator }) => isIncluded(operator))
        .map(({ field }) => field),
    ),
  ].sort();

const listRangeFields = filters =>
  listFields(
    filters,
    operator => ![...EQUALITY_OPERATORS, ...ARRAY_OPERATORS].includes(operator),
  );

/** Appends the document id, which by default follows the last field's order. */
const appendIdOrder = fields =>
  fields.at(-1)?.fieldPath === '__name__'
    ? fields
    : [
        ...fields,
        { fieldPath: '__name__', order: fields.at(-1)?.order ?? 'ASCENDING' },
      ];

/** Firestore appends the range fields that `orderBy` omits. */
const getEffectiveOrder = ({ filters, orderBy }) => {
  const direction = orderBy.at(-1)?.direction ?? 'asc';
  const implicitOrders = listRangeFields(filters)
    .filter(field => orderBy.every(order => order.field !== field))
    .map(field => ({ field, direction }));
  return appendIdOrder(
    [...orderBy, ...implicitOrders].map(order => ({
      fieldPath: order.field,
      order: INDEX_ORDERS[order.direction],
    })),
  );
};

/** A field inherits the override of its nearest ancestor. */
const listSingleFieldIndexes = (collectionGroup, fieldPath) => {
  const [override] = indexConfig.fieldOverrides
    .filter(
      candidate =>
        candidate.collectionGroup === collectionGroup &&
        `${fieldPath}.`.startsWith(`${candidate.fieldPath}.`),
    )
    .sort((left, right) => right.fieldPath.length - left.fieldPath.length);
  const modes = override?.indexes ?? [
    { order: 'ASCENDING' },
    { order: 'DESCENDING' },
    { arrayConfig: 'CONTAINS' },
  ];
  return modes.map(({ queryScope = 'COLLECTION', ...mode }) => ({
    collectionGroup,
    queryScope,
    fields: [{ fieldPath, ...mode }],
  }));
};

const formatOrder = ({ fieldPath, order }) => `${fieldPath} ${order}`;

/**
 * Tells whether firestore.indexes.json serves `query`: the indexes that end in
 * its order, and start with only its equality fields, must together cover those.
 */
export const isQueryIndexed = (
  collectionGroup,
  { filters = [], orderBy = [] },
  queryScope = 'COLLECTION',
) => {
  const equalityFields = [
    ...listFields(filters, operator => EQUALITY_OPERATORS.includes(operator)),
    ...listFields(filters, operator => ARRAY_OPERATORS.includes(operator)).map(
      field => `${field}[]`,
    ),
  ];
  const order = getEffectiveOrder({ filters, orderBy }).map(formatOrder);
  const prefixes = [...filters, ...orderBy]
    .flatMap(({ field }) => listSingleFieldIndexes(collectionGroup, field))
    .concat(indexConfig.indexes)
    .filter(
      index =>
        index.collectionGroup === collectionGroup &&
        index.queryScope === queryScope,
    )
    .map(index => appendIdOrder(index.fields))
    .filter(fields =>
      isDeepStrictEqual(fields.slice(-order.length).map(formatOrder), order),
    )
    .map(fields =>
      fields
        .slice(0, -order.length)
        .map(({ fieldPath, arrayConfig }) =>
          arrayConfig ? `${fieldPath}[]` : fieldPath,
        ),
    )
    .filter(prefix => prefix.every(field => equalityFields.includes(field)));
  return (
    prefixes.length > 0 &&
    equalityFields.every(field => prefixes.flat().includes(field))
  );
};

export const isQueryWithinLimits = ({ filters = [], orderBy = [] }) => {
  const disjunctionCount = filters
    .filter(({ operator }) => ['in', 'array-contains-any'].includes(operator))
    .reduce((product, { value }) => product * value.length, 1);
  return (
    listRangeFields(filters).length <= MAX_RANGE_FIELD_COUNT &&
    disjunctionCount <= MAX_DISJUNCTION_COUNT &&
    disjunctionCount * (filters.length + orderBy.length) <=
      MAX_QUERY_COMPONENT_COUNT
  );
};
