import { type Conversation, getParties } from '../models/conversation';

/** By conversation id, the `sentAt` of the newest message that this device has shown. */
export type SeenTimes = Record<string, number>;

/** `seenTimes` clears the count at once, before the server has recounted. */
export const countUnread = (
  conversation: Conversation,
  userId: string,
  seenTimes: SeenTimes,
): number =>
  (seenTimes[conversation.id] ?? 0) >= conversation.lastMessageAt
    ? 0
    : getParties(conversation, userId).self.unreadCount;
