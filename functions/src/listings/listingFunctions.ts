import { isDeepStrictEqual } from 'node:util';

import { onDocumentWritten } from 'firebase-functions/firestore';

import type { CloudFunctions, ServerContext } from '../serverContext';
import { enforceListingLimit } from './enforceListingLimit';
import { listUsedPhotoIds, syncListingPhotos } from './syncListingPhotos';

export const createListingFunctions = (
  context: ServerContext,
): CloudFunctions => ({
  processListingWrite: onDocumentWritten(
    { document: 'listings/{listingId}', retry: true },
    async ({ data, params }) => {
      if (!data) {
        return;
      }
      if (!data.before.exists) {
        await enforceListingLimit(context, data.after.get('sellerId'));
        return;
      }
      const previousPhotoIds = listUsedPhotoIds(data.before);
      if (!isDeepStrictEqual(previousPhotoIds, listUsedPhotoIds(data.after))) {
        await syncListingPhotos(context, params.listingId, previousPhotoIds);
      }
    },
  ),
});
