import type { Conversation } from '../models/conversation';
import { parseConversationId } from '../models/ids';
import { countUnread, type SeenTimes } from './countUnread';
import type { DeliveryState, OutgoingMessage } from './outgoingMessages';

interface ConversationSummary {
  id: string;
  /** Null while the conversation exists only in the outbox. */
  conversation: Conversation | null;
  /** Empty for a photo without text. */
  lastText: string;
  lastMessageAt: number;
  /** Null when the last message is the partner's. */
  delivery: DeliveryState | null;
  unreadCount: number;
}

export interface InboxRow extends ConversationSummary {
  isFirstOfListing: boolean;
}

interface InboxSources {
  userId: string;
  conversations: Conversation[];
  /** Oldest first. */
  outgoingMessages: OutgoingMessage[];
  seenTimes: SeenTimes;
}

const summarizeConversations = ({
  userId,
  conversations,
  outgoingMessages,
  seenTimes,
}: InboxSources): ConversationSummary[] => {
  const summariesById = new Map<string, ConversationSummary>();
  for (const conversation of conversations) {
    summariesById.set(conversation.id, {
      id: conversation.id,
      conversation,
      lastText: conversation.lastMessage.text,
      lastMessageAt: conversation.lastMessageAt,
      delivery: conversation.lastMessage.senderId === userId ? 'sent' : null,
      unreadCount: countUnread(conversation, userId, seenTimes),
    });
  }
  for (const message of outgoingMessages) {
    const summary = summariesById.get(message.conversationId);
    summariesById.set(message.conversationId, {
      id: message.conversationId,
      conversation: summary?.conversation ?? null,
      lastText: message.text,
      lastMessageAt: message.sentAt,
      // A failed message blocks the later ones, so the row keeps reporting it.
      delivery: summary?.delivery === 'failed' ? 'failed' : message.delivery,
      unreadCount: summary?.unreadCount ?? 0,
    });
  }
  return [...summariesById.values()];
};

/** Groups the rows by listing. Groups, and the rows in each, are newest first. */
export const buildInbox = (sources: InboxSources): InboxRow[] => {
  const summaries = summarizeConversations(sources).sort(
    (first, second) => second.lastMessageAt - first.lastMessageAt,
  );
  const rowsByListingId = new Map<string, InboxRow[]>();
  for (const summary of summaries) {
    const { listingId } = parseConversationId(summary.id);
    const rows = rowsByListingId.get(listingId) ?? [];
    rows.push({ ...summary, isFirstOfListing: rows.length === 0 });
    rowsByListingId.set(listingId, rows);
  }
  return [...rowsByListingId.values()].flat();
};
