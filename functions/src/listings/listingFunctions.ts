import type { CloudFunctions, ServerContext } from '../serverContext';

export const createListingFunctions = (
  _context: ServerContext,
): CloudFunctions => ({});
