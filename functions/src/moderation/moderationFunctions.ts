import { getAuth } from 'firebase-admin/auth';
import { onDocumentCreated } from 'firebase-functions/firestore';

import { moderateListingContract } from '../../../src/domain/models/callables/moderateListing';
import { setModeratorRoleContract } from '../../../src/domain/models/callables/setModeratorRole';
import type { CloudFunctions, ServerContext } from '../serverContext';
import { defineModeratorCallable } from './defineModeratorCallable';
import { moderateListing } from './moderateListing';
import { openReport } from './openReport';
import { setModeratorRole } from './setModeratorRole';

export const createModerationFunctions = ({
  db,
}: ServerContext): CloudFunctions => ({
  [moderateListingContract.name]: defineModeratorCallable(
    moderateListingContract,
    request => moderateListing(db, request),
  ),
  [setModeratorRoleContract.name]: defineModeratorCallable(
    setModeratorRoleContract,
    (request, moderatorId) =>
      setModeratorRole({ auth: getAuth(), db }, request, moderatorId),
  ),
  openReport: onDocumentCreated(
    { document: 'reports/{reportId}', retry: true },
    ({ params }) => openReport(db, params.reportId),
  ),
});
