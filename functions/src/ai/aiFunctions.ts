import type { CloudFunctions, ServerContext } from '../serverContext';

export const createAiFunctions = (
  _context: ServerContext,
): CloudFunctions => ({});
