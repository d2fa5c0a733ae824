import {
  type Conversation,
  getParties,
  type Message,
} from '../models/conversation';
import type { PushMessage } from '../ports/PushChannel';

/** Push services limit a payload to 4 KB, which a full message can exceed. */
export const PUSH_TEXT_MAX_LENGTH = 300;

/** Returns null if the recipient has read everything, or the sender's account is deleted. */
export const buildPushMessage = (
  conversation: Conversation,
  message: Omit<Message, 'photo'>,
): PushMessage | null => {
  const { self: sender, partner: recipient } = getParties(
    conversation,
    message.senderId,
  );
  if (recipient.unreadCount === 0 || sender.name === null) {
    return null;
  }
  return {
    conversationId: conversation.id,
    messageId: message.id,
    recipientId: recipient.id,
    sentAt: message.sentAt,
    senderName: sender.name,
    listingTitle: conversation.listingTitle,
    text: Array.from(message.text).slice(0, PUSH_TEXT_MAX_LENGTH).join(''),
  };
};
