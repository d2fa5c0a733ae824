import {
  collection,
  doc,
  type Firestore,
  limit,
  query,
  where,
} from 'firebase/firestore';

import {
  conversationSchema,
  messageSchema,
  readMarkerSchema,
} from '../../domain/models/conversation';
import type { ChatRepository } from '../../domain/repository/ChatRepository';
import { createPagedSource } from '../firebase/createPagedSource';
import { watchDocument, watchQuery } from '../firebase/watchSnapshots';

const INBOX_PAGE_SIZE = 15;
const THREAD_PAGE_SIZE = 25;
/** The badge shows "99+" from here on. */
const MAX_UNREAD_CONVERSATION_COUNT = 100;

export const createChatRepository = (db: Firestore): ChatRepository => ({
  getInboxSource: userId =>
    createPagedSource({
      baseQuery: query(
        collection(db, 'conversations'),
        where('participantIds', 'array-contains', userId),
      ),
      schema: conversationSchema,
      timeField: 'lastMessageAt',
      pageSize: INBOX_PAGE_SIZE,
    }),
  getThreadSource: conversationId =>
    createPagedSource({
      baseQuery: collection(db, 'conversations', conversationId, 'messages'),
      schema: messageSchema,
      timeField: 'sentAt',
      pageSize: THREAD_PAGE_SIZE,
    }),
  watchConversation: (conversationId, observer) =>
    watchDocument(
      doc(db, 'conversations', conversationId),
      conversationSchema,
      observer,
    ),
  watchReadMarkers: (conversationId, observer) =>
    watchQuery(
      collection(db, 'conversations', conversationId, 'reads'),
      readMarkerSchema,
      observer,
    ),
  watchUnreadConversations: (userId, observer) =>
    watchQuery(
      query(
        collection(db, 'conversations'),
        where('unreadUserIds', 'array-contains', userId),
        limit(MAX_UNREAD_CONVERSATION_COUNT),
      ),
      conversationSchema,
      observer,
    ),
});
