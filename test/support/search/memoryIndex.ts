import { buildSearchFields } from '../../../src/domain/search/plan/searchFields';
import { createIndexModel } from './indexModel';

/**
 * Returns a recording ListingIndex over `listings`. Listings that are not public
 * keep their keys, as they do until the trigger has run.
 */
export const createMemoryIndex = (listings, { malformedIds = [] } = {}) => {
  const documents = listings.map(listing => ({
    ...listing,
    __name__: listing.id,
    search: buildSearchFields(listing),
  }));
  const allRows = Uint32Array.from(documents.keys());
  return createIndexModel({
    rowCount: documents.length,
    getRowsWithKey: key =>
      allRows.filter(row => documents[row].search.keys.includes(key)),
    getColumnReader: fieldPath => {
      const names = fieldPath.split('.');
      return row => names.reduce((value, name) => value[name], documents[row]);
    },
    getListing: row =>
      malformedIds.includes(listings[row].id) ? null : listings[row],
  }).openIndex();
};
