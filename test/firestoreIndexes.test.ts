import {
  isQueryIndexed,
  isQueryWithinLimits,
} from './support/search/firestoreIndexes';

/** Parses clauses such as "sellerId ==, createdAt desc". */
const parseShape = shape => {
  const clauses = shape.split(', ').map(clause => clause.split(' '));
  const isOrder = ([, keyword]) => ['asc', 'desc'].includes(keyword);
  return {
    filters: clauses
      .filter(clause => !isOrder(clause))
      .map(([field, operator]) => ({ field, operator })),
    orderBy: clauses
      .filter(isOrder)
      .map(([field, direction]) => ({ field, direction })),
  };
};

// Add a row for each new query. The search planner's are enumerated beside it.
test.each([
  ['listings', 'sellerId =='],
  ['listings', 'sellerId ==, createdAt >, createdAt desc'],
  ['listings', 'sellerId ==, status in, createdAt desc, __name__ desc'],
  ['listings', 'status ==, updatedAt desc'],
  ['listings', 'search.version <'],
  ['photos', 'listingId =='],
  ['conversations', 'participantIds array-contains'],
  [
    'conversations',
    'participantIds array-contains, lastMessageAt desc, __name__ desc',
  ],
  ['conversations', 'unreadUserIds array-contains'],
  ['conversations', 'buyerId ==, createdAt >, createdAt desc'],
  ['conversations', 'listingId =='],
  ['conversations', 'closedAt <='],
  ['messages', 'senderId ==, sentAt >'],
  ['messages', 'sentAt asc'],
  ['messages', 'sentAt desc, __name__ desc'],
  ['messages', 'photo.id asc'],
  ['reports', 'state ==, createdAt asc'],
  ['reports', 'listingId =='],
  ['reports', 'reporterId =='],
  ['reports', 'reporterId ==, createdAt >, createdAt desc'],
  ['charityRounds', 'month desc'],
  ['charityRounds', 'month <=, month desc'],
  ['charityRounds', 'state !='],
  ['votes', 'roundId ==, causeId =='],
])('%s (%s) has an index', (collection, shape) => {
  expect(isQueryIndexed(collection, parseShape(shape))).toBe(true);
});

test('the messages collection group (senderId ==) has an index', () => {
  expect(
    isQueryIndexed('messages', parseShape('senderId =='), 'COLLECTION_GROUP'),
  ).toBe(true);
});

describe('the checks reject', () => {
  test.each([
    ['the opposite direction', 'sellerId ==, createdAt asc'],
    ['an implicit ascending order', 'sellerId ==, createdAt >'],
    ['an uncovered equality', 'sellerId ==, town ==, createdAt desc'],
    ['an uncovered range', 'sellerId ==, priceCents <, createdAt desc'],
    ['a part of an index prefix', 'status ==, createdAt desc'],
    ['an exempted field', 'search.price <'],
  ])('%s', (_, shape) => {
    expect(isQueryIndexed('listings', parseShape(shape))).toBe(false);
  });

  test('a collection group query with only a collection index', () => {
    expect(
      isQueryIndexed('messages', parseShape('text =='), 'COLLECTION_GROUP'),
    ).toBe(false);
  });

  test('11 range fields', () => {
    const shape = [...'abcdefghijk'].map(field => `${field} <`).join(', ');
    expect(isQueryWithinLimits(parseShape(shape))).toBe(false);
  });
});
