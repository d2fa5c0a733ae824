import type { Message } from '../../../src/domain/models/conversation';
import type { ServerContext } from '../serverContext';
import { enforceConversationLimit } from './enforceConversationLimit';
import { sendMessagePushes } from './sendMessagePushes';
import { syncConversation } from './syncConversation';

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
    await enforceConversationLimit(context, conversation.buyerId);
  }
  await sendMessagePushes(context, conversation, message);
};
