import { type DocumentReference, Timestamp } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';

import { CONVERSATION_RETENTION_MS } from '../../../src/domain/models/conversation';
import type { ServerContext } from '../serverContext';

/** Deletes the conversation document last, so that the next run resumes an interrupted purge. */
const purgeConversation = async (
  { db, mediaRemover }: ServerContext,
  conversationRef: DocumentReference,
): Promise<void> => {
  const messagesRef = conversationRef.collection('messages');
  // Ordering by a field leaves out the documents that lack it.
  const photoMessages = await messagesRef.orderBy('photo.id').get();
  for (const message of photoMessages.docs) {
    await mediaRemover?.remove(message.get('photo.id'));
  }
  await db.recursiveDelete(messagesRef);
  await db.recursiveDelete(conversationRef.collection('reads'));
  await conversationRef.delete();
};

export const purgeExpiredConversations = async (
  context: ServerContext,
): Promise<void> => {
  const cutoff = context.getNow() - CONVERSATION_RETENTION_MS;
  const { docs } = await context.db
    .collection('conversations')
    .where('closedAt', '<=', Timestamp.fromMillis(cutoff))
    .select()
    .get();
  for (const { id, ref } of docs) {
    await purgeConversation(context, ref).catch(error =>
      logError(`Purging conversation ${id} failed`, error),
    );
  }
};
