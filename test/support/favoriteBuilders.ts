/** Returns Favorites in which the last of `listingIds` is the most recently saved. */
export const buildFavorites = (listingIds, overrides = {}) =>
  Object.fromEntries(
    listingIds.map((listingId, index) => [
      listingId,
      {
        savedAt: index + 1,
        deviceId: 'device',
        priceCents: 25000,
        ...overrides,
      },
    ]),
  );

export const buildListingIds = count =>
  Array.from({ length: count }, (_, index) => `savedListing${index}`);
