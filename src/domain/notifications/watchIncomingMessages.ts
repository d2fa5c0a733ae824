import type { PushMessage } from '../ports/PushChannel';
import type { Observer, Unsubscribe } from '../ports/subscription';
import type { ChatRepository } from '../repository/ChatRepository';
import { buildPushMessage } from './buildPushMessage';

/**
 * The source of notifications in a build without a PushChannel. Messages that
 * were already unread in the first snapshot are left to the badge.
 */
export const watchIncomingMessages = (
  chat: Pick<ChatRepository, 'watchUnreadConversations'>,
  userId: string,
  observer: Observer<PushMessage>,
): Unsubscribe => {
  let knownMessageIds: Set<string> | null = null;
  return chat.watchUnreadConversations(userId, {
    next: conversations => {
      const messages = conversations.flatMap(
        conversation =>
          buildPushMessage(conversation, {
            ...conversation.lastMessage,
            sentAt: conversation.lastMessageAt,
          }) ?? [],
      );
      for (const message of messages) {
        if (knownMessageIds && !knownMessageIds.has(message.messageId)) {
          observer.next(message);
        }
      }
      knownMessageIds = new Set(messages.map(message => message.messageId));
    },
    error: observer.error,
  });
};
