import {
  findSavedSearch,
  MAX_RECENT_SEARCH_COUNT,
  prependRecentSearch,
} from './searchHistory';
import { createQuery } from './searchQuery';

describe('findSavedSearch', () => {
  const savedSearch = {
    query: createQuery('horský bicykel do 300 eur'),
    lastViewedAt: 0,
  };

  test('ignores the wording, the source of a filter and the sort order', () => {
    const query = createQuery('BICYKLE horske', { maxPriceCents: 30000 });

    expect(findSavedSearch([savedSearch], { ...query, sort: 'nearest' })).toBe(
      savedSearch,
    );
  });

  test('distinguishes filter values', () => {
    expect(
      findSavedSearch([savedSearch], createQuery('horský bicykel do 400')),
    ).toBeUndefined();
  });
});

describe('prependRecentSearch', () => {
  test('replaces an entry that differs in case, accents and spacing', () => {
    expect(
      prependRecentSearch(['lyže', 'detsky kocik'], ' Detský  kočík '),
    ).toEqual(['Detský kočík', 'lyže']);
  });

  test('drops the oldest entry of a full list', () => {
    const entries = Array.from(
      { length: MAX_RECENT_SEARCH_COUNT },
      (_, index) => `iphone ${index}`,
    );

    expect(prependRecentSearch(entries, 'lyže')).toEqual([
      'lyže',
      ...entries.slice(0, -1),
    ]);
  });
});
