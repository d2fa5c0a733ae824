import type { CloudFunctions, ServerContext } from '../serverContext';

export const createAccountFunctions = (
  _context: ServerContext,
): CloudFunctions => ({});
