import { LIMITS } from '../../../src/domain/models/limits';
import { enforceCreationLimit } from '../enforceCreationLimit';
import type { ServerContext } from '../serverContext';

/** Keeps one member from filling the moderators' queue, which shows the oldest reports first. */
export const enforceReportLimit = (
  context: ServerContext,
  reporterId: string,
): Promise<void> =>
  enforceCreationLimit(context, reporterId, {
    collectionName: 'reports',
    creatorField: 'reporterId',
    pauseField: 'reportsPausedUntil',
    maxCount: LIMITS.reportsPerDay,
    windowMs: 24 * 60 * 60 * 1000,
  });
