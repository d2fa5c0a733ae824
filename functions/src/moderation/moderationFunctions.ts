import type { CloudFunctions, ServerContext } from '../serverContext';

export const createModerationFunctions = (
  _context: ServerContext,
): CloudFunctions => ({});
