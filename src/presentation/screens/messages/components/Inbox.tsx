import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { buildInbox, type InboxRow } from '../../../../domain/chat/buildInbox';
import { EmptyState } from '../../../components/common/EmptyState';
import { LoadingState } from '../../../components/common/LoadingState';
import { PageIndicator } from '../../../components/common/PageIndicator';
import { UpdateOnFocus } from '../../../components/common/UpdateOnFocus';
import { RowsSkeleton } from '../../../components/skeletons/RowsSkeleton';
import { useServices } from '../../../context/ServicesContext';
import { useLivePages } from '../../../hooks/useLivePages';
import { useOutgoingMessages } from '../../../hooks/useOutgoingMessages';
import { useSeenMessagesStore } from '../../../store/seenMessagesStore';
import { ConversationRow } from './ConversationRow';

interface Props {
  userId: string;
}

export const Inbox = ({ userId }: Props): ReactNode => {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const { chat } = useServices().repositories;
  const listRef = useRef<FlashListRef<InboxRow>>(null);
  useScrollToTop(listRef);

  const {
    data: conversations,
    error,
    retry,
    olderPage,
  } = useLivePages(['inbox', userId], chat.getInboxSource(userId));
  const outgoingMessages = useOutgoingMessages(conversations);
  const seenTimes = useSeenMessagesStore();
  const rows = useMemo(
    () =>
      buildInbox({
        userId,
        conversations: conversations ?? [],
        outgoingMessages,
        seenTimes,
      }),
    [userId, conversations, outgoingMessages, seenTimes],
  );

  if (error || (!conversations && rows.length === 0)) {
    return (
      <LoadingState error={error} onRetry={retry} skeleton={<RowsSkeleton />} />
    );
  }
  if (rows.length === 0) {
    return (
      <EmptyState
        icon="message-text-outline"
        title={t('inbox.emptyTitle')}
        body={t('inbox.emptyBody')}
        action={{
          label: t('inbox.browse'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Home' }),
        }}
      />
    );
  }
  return (
    <UpdateOnFocus>
      <FlashList
        ref={listRef}
        data={rows}
        renderItem={({ item }) => <ConversationRow {...item} userId={userId} />}
        keyExtractor={row => row.id}
        getItemType={row => (row.isFirstOfListing ? 'first' : 'next')}
        // Keeping the position would put a new conversation above the screen.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={olderPage.load}
        onEndReachedThreshold={0.3}
        ListFooterComponent={
          olderPage.hasOlder ? (
            <PageIndicator error={olderPage.error} onRetry={olderPage.load} />
          ) : null
        }
      />
    </UpdateOnFocus>
  );
};
