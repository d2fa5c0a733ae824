import type { CloudFunctions, ServerContext } from '../serverContext';

export const createCharityFunctions = (
  _context: ServerContext,
): CloudFunctions => ({});
