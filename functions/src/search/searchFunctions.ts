import type { CloudFunctions, ServerContext } from '../serverContext';

export const createSearchFunctions = (
  _context: ServerContext,
): CloudFunctions => ({});
