import { getAuth } from 'firebase-admin/auth';
import { onDocumentCreated } from 'firebase-functions/firestore';

import { moderateListingContract } from '../../../src/domain/models/callables/moderateListing';
import { setModeratorRoleContract } from '../../../src/domain/models/callables/setModeratorRole';
import type { CloudFunctions, ServerContext } from '../serverContext';
import { defineModeratorCallable } from './defineModeratorCallable';
import { enforceReportLimit } from './enforceReportLimit';
import { moderateListing } from './moderateListing';
import { openReport } from './openReport';
import { setModeratorRole } from './setModeratorRole';

export const createModerationFunctions = (
  context: ServerContext,
): CloudFunctions => ({
  [moderateListingContract.name]: defineModeratorCallable(
    moderateListingContract,
    request => moderateListing(context.db, request),
  ),
  [setModeratorRoleContract.name]: defineModeratorCallable(
    setModeratorRoleContract,
    (request, moderatorId) =>
      setModeratorRole(
        { auth: getAuth(), db: context.db },
        request,
        moderatorId,
      ),
  ),
  openReport: onDocumentCreated(
    { document: 'reports/{reportId}', retry: true },
    async ({ data: report }) => {
      if (report) {
        await openReport(context.db, report.id);
        await enforceReportLimit(context, report.get('reporterId'));
      }
    },
  ),
});
