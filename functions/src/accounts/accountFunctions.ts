import { getAuth } from 'firebase-admin/auth';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

import { deleteAccountContract } from '../../../src/domain/models/callables/deleteAccount';
import { defineCallable } from '../callables/defineCallable';
import type { CloudFunctions, ServerContext } from '../serverContext';
import {
  finishAccountDeletion,
  resumeAccountDeletions,
  startAccountDeletion,
} from './accountDeletion';

const DELETION_TIMEOUT_SECONDS = 540;

export const createAccountFunctions = (
  serverContext: ServerContext,
): CloudFunctions => {
  const context = { ...serverContext, auth: getAuth() };
  return {
    [deleteAccountContract.name]: defineCallable(
      deleteAccountContract,
      async (_request, caller) => {
        await startAccountDeletion(context, caller);
        return null;
      },
    ),
    finishAccountDeletion: onDocumentCreated(
      {
        document: 'accountDeletions/{userId}',
        retry: true,
        timeoutSeconds: DELETION_TIMEOUT_SECONDS,
      },
      ({ params }) => finishAccountDeletion(context, params.userId),
    ),
    // A trigger's retries expire. This outlasts a longer outage of the media store.
    resumeAccountDeletions: onSchedule(
      { schedule: 'every 6 hours', timeoutSeconds: DELETION_TIMEOUT_SECONDS },
      () => resumeAccountDeletions(context),
    ),
  };
};
