import { countUnread } from '../../../../domain/chat/countUnread';
import type { Conversation } from '../../../../domain/models/conversation';
import { useServices } from '../../../context/ServicesContext';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { useSeenMessagesStore } from '../../../store/seenMessagesStore';
import { useUserId } from '../../../store/sessionStore';

/** Counts messages, not conversations. */
export const useUnreadCount = (): number => {
  const { chat } = useServices().repositories;
  const userId = useUserId();
  const { data: conversations = [] } = useLiveQuery<Conversation[]>(
    ['unreadConversations', userId],
    userId === null
      ? null
      : observer => chat.watchUnreadConversations(userId, observer),
  );
  return useSeenMessagesStore(seenTimes =>
    userId === null
      ? 0
      : conversations.reduce(
          (total, conversation) =>
            total + countUnread(conversation, userId, seenTimes),
          0,
        ),
  );
};
