import { isDeepStrictEqual } from 'node:util';

import {
  type Change,
  onDocumentCreated,
  onDocumentUpdated,
  onDocumentWritten,
  type QueryDocumentSnapshot,
} from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

import { messageSchema } from '../../../src/domain/models/conversation';
import { parseDocument } from '../../../src/domain/models/storedDocument';
import type { CloudFunctions, ServerContext } from '../serverContext';
import { processMessage } from './processMessage';
import { purgeExpiredConversations } from './purgeExpiredConversations';
import {
  syncConversation,
  syncListingConversations,
  syncUserConversations,
} from './syncConversation';

const hasChangedField = (
  { before, after }: Change<QueryDocumentSnapshot>,
  fieldNames: string[],
): boolean =>
  fieldNames.some(
    name => !isDeepStrictEqual(before.get(name), after.get(name)),
  );

export const createChatFunctions = (
  context: ServerContext,
): CloudFunctions => ({
  processMessage: onDocumentCreated(
    {
      document: 'conversations/{conversationId}/messages/{messageId}',
      retry: true,
    },
    async ({ data, params }) => {
      const message = data && parseDocument(messageSchema, data);
      if (message) {
        await processMessage(context, params.conversationId, message);
      }
    },
  ),
  recountUnreadMessages: onDocumentWritten(
    { document: 'conversations/{conversationId}/reads/{userId}', retry: true },
    async ({ data, params }) => {
      if (data?.after.exists) {
        await syncConversation(context, params.conversationId);
      }
    },
  ),
  syncListingConversations: onDocumentUpdated(
    { document: 'listings/{listingId}', retry: true },
    async ({ data, params }) => {
      if (data && hasChangedField(data, ['title', 'photoIds', 'status'])) {
        await syncListingConversations(context, params.listingId);
      }
    },
  ),
  syncUserConversations: onDocumentUpdated(
    { document: 'users/{userId}', retry: true },
    async ({ data, params }) => {
      if (data && hasChangedField(data, ['displayName'])) {
        await syncUserConversations(context, params.userId);
      }
    },
  ),
  purgeExpiredConversations: onSchedule(
    {
      schedule: 'every day 03:30',
      timeZone: 'Europe/Bratislava',
      timeoutSeconds: 1800,
    },
    () => purgeExpiredConversations(context),
  ),
});
