import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList } from 'react-native';

import type { ThreadRow } from '../../../../domain/chat/buildThread';
import { selectQuickReplies } from '../../../../domain/chat/selectQuickReplies';
import { createId, parseConversationId } from '../../../../domain/models/ids';
import type { LocalPhoto } from '../../../../domain/models/photo';
import { QuickReplies } from '../../../components/chat/QuickReplies';
import { Screen } from '../../../components/common/Screen';
import { useServices } from '../../../context/ServicesContext';
import { useIsKeyboardVisible } from '../../../hooks/useIsKeyboardVisible';
import { useRequestNotificationPermission } from '../../../notifications/useRequestNotificationPermission';
import { showErrorToast } from '../../../store/toastStore';
import { useConversation } from '../hooks/useConversation';
import { useThread } from '../hooks/useThread';
import { FailedMessageNotice } from './FailedMessageNotice';
import { ListingBar } from './ListingBar';
import { MessageComposer } from './MessageComposer';
import { MissingConversation } from './MissingConversation';
import { RestrictionNotice } from './RestrictionNotice';
import { ThreadHeader } from './ThreadHeader';
import { ThreadMessages } from './ThreadMessages';

interface Props {
  conversationId: string;
  userId: string;
}

export const Thread = ({ conversationId, userId }: Props): ReactNode => {
  const { t } = useTranslation('chat');
  const { outbox } = useServices();
  const isKeyboardVisible = useIsKeyboardVisible();
  const listRef = useRef<FlatList<ThreadRow>>(null);
  const { listingId, buyerId } = parseConversationId(conversationId);
  const { partnerName, block, restriction, isMissing, ...listingState } =
    useConversation(conversationId, userId);
  const thread = useThread(conversationId, userId);

  const requestPermission = useRequestNotificationPermission();
  const isAwaitingReply = thread.rows[0]?.delivery === null;
  useEffect(() => {
    if (isAwaitingReply) {
      requestPermission();
    }
  }, [isAwaitingReply, requestPermission]);

  if (isMissing) {
    return <MissingConversation />;
  }

  const sendMessage = (
    text: string,
    photo: LocalPhoto | null,
  ): Promise<void> => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    return outbox.enqueue(userId, {
      kind: 'sendMessage',
      conversationId,
      messageId: createId(),
      text,
      photo,
    });
  };
  const quickReplies = selectQuickReplies({
    isBuyer: userId === buyerId,
    isReserved: listingState.listing?.status === 'reserved',
    rows: thread.rows,
  }).map(reply => t(`quickReplies.${reply}`));
  const isPaused = restriction?.kind === 'paused';

  return (
    <Screen header={<ThreadHeader partnerName={partnerName} block={block} />}>
      {/* Above the keyboard, a small phone has room only for the messages. */}
      {!isKeyboardVisible && (
        <ListingBar {...listingState} listingId={listingId} userId={userId} />
      )}
      <ThreadMessages
        listRef={listRef}
        thread={thread}
        canSend={!restriction}
      />
      {thread.failedMessage && (
        <FailedMessageNotice {...thread.failedMessage} />
      )}
      {restriction && (
        <RestrictionNotice
          restriction={restriction}
          onUnblock={() => block.setIsBlocked(false)}
        />
      )}
      {!restriction && thread.isLoaded && (
        <QuickReplies
          replies={quickReplies}
          onSelect={reply => sendMessage(reply, null).catch(showErrorToast)}
        />
      )}
      {(!restriction || isPaused) && (
        <MessageComposer
          conversationId={conversationId}
          isSendDisabled={isPaused}
          onSend={sendMessage}
        />
      )}
    </Screen>
  );
};
