import type { Observer, Unsubscribe } from '../ports/subscription';

export interface Cursor {
  time: number;
  id: string;
}

export interface Page<Item> {
  /** Newest first. */
  items: Item[];
  /** Null when there is nothing older. */
  olderCursor: Cursor | null;
}

/** A list whose newest page is live and whose older pages are read once. */
export interface PagedSource<Item> {
  watchLatestPage(observer: Observer<Page<Item>>): Unsubscribe;
  getOlderPage(cursor: Cursor): Promise<Page<Item>>;
  /** Returns the time that the list is sorted by. */
  getTime(item: Item): number;
}

const concatUnique = <Item extends { id: string }>(
  newerItems: Item[],
  olderItems: Item[],
): Item[] => {
  const newerIds = new Set(newerItems.map(item => item.id));
  return [...newerItems, ...olderItems.filter(item => !newerIds.has(item.id))];
};

/**
 * Keeps the loaded items that are older than `latestPage`. If the two do not
 * overlap, items may be missing between them, so the list restarts from the page.
 */
export const mergeLatestPage = <Item extends { id: string }>(
  loaded: Page<Item> | undefined,
  latestPage: Page<Item>,
  getTime: (item: Item) => number,
): Page<Item> => {
  const oldestItem = latestPage.items.at(-1);
  if (!loaded || !oldestItem || latestPage.olderCursor === null) {
    return latestPage;
  }
  const overlapIndex = loaded.items.findIndex(
    item => item.id === oldestItem.id && getTime(item) === getTime(oldestItem),
  );
  if (overlapIndex === -1) {
    return latestPage;
  }
  return {
    items: concatUnique(latestPage.items, loaded.items.slice(overlapIndex)),
    olderCursor: loaded.olderCursor,
  };
};

/** Ignores `olderPage` if the list has restarted since it was requested at `cursor`. */
export const appendOlderPage = <Item extends { id: string }>(
  loaded: Page<Item>,
  cursor: Cursor,
  olderPage: Page<Item>,
): Page<Item> =>
  loaded.olderCursor?.id === cursor.id
    ? {
        items: concatUnique(loaded.items, olderPage.items),
        olderCursor: olderPage.olderCursor,
      }
    : loaded;
