import { buildListing } from '../../../../test/support/listingBuilders';
import { INITIAL_CURSOR } from '../plan/searchTier';
import { summarizePages } from './summarizePages';

const buildPage = (titleMatchCount, overrides = {}) => ({
  titleMatches: Array.from({ length: titleMatchCount }, () => buildListing()),
  descriptionMatches: [],
  nextCursor: INITIAL_CURSOR,
  stoppedEarly: false,
  ...overrides,
});

test.each([
  ['no page', 'incomplete', []],
  ['a short page with a cursor', 'incomplete', [buildPage(20), buildPage(3)]],
  ['a full page with a cursor', 'hasMore', [buildPage(20)]],
  [
    'an exhausted read budget',
    'stoppedEarly',
    [buildPage(0, { stoppedEarly: true })],
  ],
  ['a page without a cursor', 'complete', [buildPage(0, { nextCursor: null })]],
])('the status after %s is %s', (_, expected, pages) => {
  expect(summarizePages(pages).pagingStatus).toBe(expected);
});

test('counts the matches of both tiers over all pages', () => {
  const pages = [
    buildPage(2),
    buildPage(0, { descriptionMatches: [buildListing()] }),
  ];

  expect(summarizePages(pages).matchCount).toBe(3);
});
