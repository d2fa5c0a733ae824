import { useEffect, useMemo, useRef } from 'react';

import {
  buildThread,
  type ThreadRow,
} from '../../../../domain/chat/buildThread';
import type { OutgoingMessage } from '../../../../domain/chat/outgoingMessages';
import type { ReadMarker } from '../../../../domain/models/conversation';
import { useServices } from '../../../context/ServicesContext';
import { type OlderPageState, useLivePages } from '../../../hooks/useLivePages';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { useOutgoingMessages } from '../../../hooks/useOutgoingMessages';
import { useActiveConversation } from '../../../notifications/useActiveConversation';
import { saveSeenTime } from '../../../store/seenMessagesStore';
import { showErrorToast } from '../../../store/toastStore';

export interface ThreadState {
  /** Newest first. */
  rows: ThreadRow[];
  /** The message that blocks this conversation's queue. */
  failedMessage: OutgoingMessage | undefined;
  isLoaded: boolean;
  error: unknown;
  retry(): void;
  olderPage: OlderPageState;
}

/** Follows the thread's messages, and marks them as read while it is on screen. */
export const useThread = (
  conversationId: string,
  userId: string,
): ThreadState => {
  const {
    outbox,
    repositories: { chat },
  } = useServices();
  const isActive = useActiveConversation(conversationId);
  const { data: storedMessages, ...listState } = useLivePages(
    ['thread', userId, conversationId],
    chat.getThreadSource(conversationId),
  );
  const { data: readMarkers } = useLiveQuery<ReadMarker[]>(
    ['readMarkers', userId, conversationId],
    observer => chat.watchReadMarkers(conversationId, observer),
  );
  const ownReadAt = readMarkers?.find(({ id }) => id === userId)?.readAt ?? 0;
  const partnerReadAt =
    readMarkers?.find(({ id }) => id !== userId)?.readAt ?? 0;

  const newestSentAt = storedMessages?.[0]?.sentAt ?? 0;
  useEffect(() => {
    if (isActive) {
      saveSeenTime(conversationId, newestSentAt);
    }
  }, [conversationId, isActive, newestSentAt]);

  // The member's own messages need no marker, unless an unread one may precede the loaded page.
  const readAt =
    storedMessages?.find(({ senderId }) => senderId !== userId)?.sentAt ??
    (listState.olderPage.hasOlder ? newestSentAt : 0);
  const queuedReadAt = useRef(0);
  useEffect(() => {
    if (isActive && readAt > Math.max(ownReadAt, queuedReadAt.current)) {
      queuedReadAt.current = readAt;
      outbox
        .enqueue(userId, {
          kind: 'markConversationRead',
          conversationId,
          readAt,
        })
        .catch(showErrorToast);
    }
  }, [conversationId, isActive, outbox, ownReadAt, readAt, userId]);

  const allOutgoingMessages = useOutgoingMessages(storedMessages);
  const content = useMemo(() => {
    const outgoingMessages = allOutgoingMessages.filter(
      message => message.conversationId === conversationId,
    );
    return {
      rows: buildThread({
        userId,
        storedMessages: storedMessages ?? [],
        outgoingMessages,
        partnerReadAt,
      }),
      failedMessage: outgoingMessages.find(message => message.failure),
    };
  }, [
    allOutgoingMessages,
    conversationId,
    partnerReadAt,
    storedMessages,
    userId,
  ]);

  return { ...content, ...listState, isLoaded: storedMessages !== undefined };
};
