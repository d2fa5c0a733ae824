import { onDocumentWritten } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

import type { CloudFunctions, ServerContext } from '../serverContext';
import { backfillSearchFields } from './backfillSearchFields';
import { hasStaleSearchFields, syncSearchFields } from './syncSearchFields';

const BACKFILL_TIMEOUT_SECONDS = 540;
/** Leaves the last batch a minute before the function's timeout. */
const BACKFILL_DURATION_MS = (BACKFILL_TIMEOUT_SECONDS - 60) * 1000;

export const createSearchFunctions = (
  context: ServerContext,
): CloudFunctions => ({
  indexListing: onDocumentWritten(
    // Without `search`, a listing is missing from the feed: retry on failure.
    { document: 'listings/{listingId}', retry: true },
    async ({ data, params }) => {
      // The trigger's own write raises an event too, which needs no transaction.
      if (data && hasStaleSearchFields(data.after)) {
        await syncSearchFields(context.db, params.listingId);
      }
    },
  ),
  backfillSearchIndex: onSchedule(
    {
      schedule: 'every 15 minutes',
      timeoutSeconds: BACKFILL_TIMEOUT_SECONDS,
    },
    () =>
      backfillSearchFields(context, context.getNow() + BACKFILL_DURATION_MS),
  ),
});
