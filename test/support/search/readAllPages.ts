import { searchListings } from '../../../src/domain/search/plan/searchListings';

export const getIds = listings => listings.map(listing => listing.id);

/** Each cursor passes through JSON, as it does in the persisted query cache. */
export const readAllPages = async (index, criteria, pageSize) => {
  const pages = [];
  let cursor = null;
  do {
    const page = await searchListings(index, criteria, cursor, pageSize);
    pages.push(page);
    cursor = JSON.parse(JSON.stringify(page.nextCursor));
  } while (cursor);
  return pages;
};

/** Returns every match, in order, as "tier:id". */
export const readAllMatches = async (index, criteria, pageSize) =>
  (await readAllPages(index, criteria, pageSize)).flatMap(page => [
    ...page.titleMatches.map(({ id }) => `title:${id}`),
    ...page.descriptionMatches.map(({ id }) => `description:${id}`),
  ]);
