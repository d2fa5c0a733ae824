import type { PagedSource } from '../chat/paging';
import type { Conversation, Message, ReadMarker } from '../models/conversation';
import type { Observer, Unsubscribe } from '../ports/subscription';

/** Reads only. Messages and read markers are written through the outbox. */
export interface ChatRepository {
  getInboxSource(userId: string): PagedSource<Conversation>;
  getThreadSource(conversationId: string): PagedSource<Message>;
  /** Emits null until the server has created the conversation from its first message. */
  watchConversation(
    conversationId: string,
    observer: Observer<Conversation | null>,
  ): Unsubscribe;
  watchReadMarkers(
    conversationId: string,
    observer: Observer<ReadMarker[]>,
  ): Unsubscribe;
  watchUnreadConversations(
    userId: string,
    observer: Observer<Conversation[]>,
  ): Unsubscribe;
}
