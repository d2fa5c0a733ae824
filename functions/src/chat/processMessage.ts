import type { Message } from '../../../src/domain/models/conversation';
import { LIMITS } from '../../../src/domain/models/limits';
import {
  type CreationLimit,
  enforceCreationLimit,
} from '../enforceCreationLimit';
import type { ServerContext } from '../serverContext';
import { sendMessagePushes } from './sendMessagePushes';
import { syncConversation } from './syncConversation';

const CONVERSATION_LIMIT: CreationLimit = {
  collectionName: 'conversations',
  creatorField: 'buyerId',
  pauseField: 'conversationsPausedUntil',
  maxCount: LIMITS.newConversationsPerHour,
  windowMs: 60 * 60 * 1000,
};

export const processMessage = async (
  context: ServerContext,
  conversationId: string,
  message: Message,
): Promise<void> => {
  const conversation = await syncConversation(context, conversationId);
  if (!conversation) {
    return;
  }
  const isFirstMessage = message.sentAt === conversation.createdAt;
  if (isFirstMessage) {
    await enforceCreationLimit(
      context,
      conversation.buyerId,
      CONVERSATION_LIMIT,
    );
  }
  await sendMessagePushes(context, conversation, message);
};
