import type { CloudFunctions, ServerContext } from '../serverContext';

export const createChatFunctions = (
  _context: ServerContext,
): CloudFunctions => ({});
