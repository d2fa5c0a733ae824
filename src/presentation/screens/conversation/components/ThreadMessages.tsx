import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { type FlatList, ScrollView, StyleSheet, View } from 'react-native';

import type { ThreadRow } from '../../../../domain/chat/buildThread';
import { MessageList } from '../../../components/chat/MessageList';
import { Deferred } from '../../../components/common/Deferred';
import { EmptyState } from '../../../components/common/EmptyState';
import { LoadingState } from '../../../components/common/LoadingState';
import { Notice } from '../../../components/common/Notice';
import { PageIndicator } from '../../../components/common/PageIndicator';
import { SkeletonBlock } from '../../../components/skeletons/SkeletonBlock';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { GUTTER, RADIUS } from '../../../theme/metrics';
import type { ThreadState } from '../hooks/useThread';
import { MessageRow } from './MessageRow';

interface Props {
  listRef: Ref<FlatList<ThreadRow>>;
  thread: ThreadState;
  canSend: boolean;
}

const renderRow = ({ item }: { item: ThreadRow }): ReactElement => (
  <MessageRow {...item} />
);

const ThreadSkeleton = (): ReactNode => (
  <View style={styles.skeleton}>
    <SkeletonBlock width="70%" height={58} radius={RADIUS.bubble} />
    <View style={styles.outgoing}>
      <SkeletonBlock width="55%" height={58} radius={RADIUS.bubble} />
    </View>
    <SkeletonBlock width="45%" height={58} radius={RADIUS.bubble} />
  </View>
);

export const ThreadMessages = ({
  listRef,
  thread: { rows, isLoaded, error, retry, olderPage },
  canSend,
}: Props): ReactNode => {
  const { t } = useTranslation('chat');
  const isOnline = useIsOnline();
  if (rows.length > 0 && !error) {
    return (
      <Deferred
        fallback={
          <View style={styles.placeholder}>
            <ThreadSkeleton />
          </View>
        }
      >
        <MessageList
          ref={listRef}
          items={rows}
          renderItem={renderRow}
          onOldestReached={olderPage.load}
          header={
            olderPage.hasOlder || !isLoaded ? (
              <PageIndicator error={olderPage.error} onRetry={olderPage.load} />
            ) : (
              <Notice
                tone="tip"
                icon="shield-check-outline"
                body={t('thread.safetyTip')}
              />
            )
          }
        />
      </Deferred>
    );
  }

  const renderPlaceholder = (): ReactNode => {
    if (!isLoaded && !isOnline && canSend) {
      return (
        <EmptyState
          icon="wifi-off"
          title={t('thread.offlineTitle')}
          body={t('thread.offlineBody')}
        />
      );
    }
    if (!isLoaded || error) {
      return (
        <LoadingState
          error={error}
          onRetry={retry}
          skeleton={<ThreadSkeleton />}
        />
      );
    }
    return (
      canSend && (
        <EmptyState
          icon="message-text-outline"
          title={t('thread.emptyTitle')}
          body={t('thread.emptyBody')}
        />
      )
    );
  };
  // A scroll view shrinks, so that the keyboard cannot push the composer off the screen.
  return (
    <ScrollView
      contentContainerStyle={styles.placeholder}
      keyboardShouldPersistTaps="handled"
    >
      {renderPlaceholder()}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1, justifyContent: 'flex-end' },
  skeleton: { gap: 6, padding: GUTTER },
  outgoing: { alignItems: 'flex-end' },
});
