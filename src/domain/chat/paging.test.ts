import { appendOlderPage, mergeLatestPage } from './paging';

/** "b2" is the item with id "b" and time 2. */
const buildPage = (labels, hasOlder = true) => {
  const items = labels
    .split(' ')
    .map(([id, time]) => ({ id, time: Number(time) }));
  return { items, olderCursor: hasOlder ? items.at(-1) : null };
};
const getTime = item => item.time;

describe('mergeLatestPage', () => {
  it('keeps an item that a new one pushed out of the page', () => {
    expect(
      mergeLatestPage(buildPage('b2 a1'), buildPage('c3 b2'), getTime),
    ).toEqual(buildPage('c3 b2 a1'));
  });

  it('still knows that the oldest item is loaded', () => {
    expect(
      mergeLatestPage(buildPage('b2 a1', false), buildPage('c3 b2'), getTime)
        .olderCursor,
    ).toBeNull();
  });

  it('lists an item once after it has moved to the top', () => {
    expect(
      mergeLatestPage(
        buildPage('c3 b2 a1', false),
        buildPage('a4 c3'),
        getTime,
      ),
    ).toEqual(buildPage('a4 c3 b2', false));
  });

  it('restarts when the page does not overlap the loaded items', () => {
    expect(
      mergeLatestPage(buildPage('b2 a1'), buildPage('e5 d4'), getTime),
    ).toEqual(buildPage('e5 d4'));
  });

  it('does not count a moved item as overlap', () => {
    expect(
      mergeLatestPage(buildPage('c3 b2 a1'), buildPage('e9 b8'), getTime),
    ).toEqual(buildPage('e9 b8'));
  });

  it('drops the loaded items when the page is the whole list', () => {
    expect(
      mergeLatestPage(buildPage('b2 a1'), buildPage('b2', false), getTime),
    ).toEqual(buildPage('b2', false));
  });
});

describe('appendOlderPage', () => {
  it('appends the page and advances the cursor', () => {
    expect(
      appendOlderPage(
        buildPage('d4 c3'),
        { id: 'c', time: 3 },
        buildPage('b2 a1'),
      ),
    ).toEqual(buildPage('d4 c3 b2 a1'));
  });

  it('ignores a page that was requested before a restart', () => {
    expect(
      appendOlderPage(
        buildPage('h8 g7'),
        { id: 'c', time: 3 },
        buildPage('b2 a1'),
      ),
    ).toEqual(buildPage('h8 g7'));
  });
});
