import { isSameDay } from 'date-fns/isSameDay';

import type { Message } from '../models/conversation';
import type { DeliveryState, OutgoingMessage } from './outgoingMessages';

export interface ThreadRow extends Message {
  /** Null for the partner's message. */
  delivery: DeliveryState | null;
  isFirstOfDay: boolean;
}

interface ThreadSources {
  userId: string;
  /** Newest first. */
  storedMessages: Message[];
  /** Oldest first. */
  outgoingMessages: OutgoingMessage[];
  partnerReadAt: number;
}

/** Returns each message once, newest first. Outgoing messages are always the newest. */
export const buildThread = ({
  userId,
  storedMessages,
  outgoingMessages,
  partnerReadAt,
}: ThreadSources): ThreadRow[] => {
  const getStoredDelivery = (message: Message): DeliveryState | null => {
    if (message.senderId !== userId) {
      return null;
    }
    return message.sentAt <= partnerReadAt ? 'read' : 'sent';
  };
  const storedIds = new Set(storedMessages.map(message => message.id));
  const messages = [
    ...outgoingMessages.filter(message => !storedIds.has(message.id)).reverse(),
    ...storedMessages.map(message => ({
      ...message,
      delivery: getStoredDelivery(message),
    })),
  ];
  return messages.map((message, index) => {
    const olderMessage = messages[index + 1];
    return {
      ...message,
      isFirstOfDay:
        !olderMessage || !isSameDay(olderMessage.sentAt, message.sentAt),
    };
  });
};
