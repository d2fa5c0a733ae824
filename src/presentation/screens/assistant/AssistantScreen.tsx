import { type ReactElement, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type FlatList, ScrollView, StyleSheet } from 'react-native';

import type { AssistantTurn } from '../../../domain/models/assistantTurn';
import { ASSISTANT_LIMITS } from '../../../domain/models/callables/askAssistant';
import { Composer } from '../../components/chat/Composer';
import { MessageList } from '../../components/chat/MessageList';
import { QuickReplies } from '../../components/chat/QuickReplies';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { TabHeader } from '../../components/common/ScreenHeader';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useListing } from '../../hooks/useListing';
import type { TabScreenProps } from '../../navigation/routes';
import { confirmAction } from '../../store/confirmationStore';
import { useSessionStore } from '../../store/sessionStore';
import { useAssistantStore, useQuestionDraftStore } from './assistantStore';
import { AnswerStatus } from './components/AnswerStatus';
import { PinnedListing } from './components/PinnedListing';
import { TurnBubble } from './components/TurnBubble';
import { useAssistantChat } from './hooks/useAssistantChat';

const PROMPT_NAMES = ['choose', 'price', 'payment'] as const;

const renderTurn = ({ item }: { item: AssistantTurn }): ReactElement => (
  <TurnBubble turn={item} />
);

export const AssistantScreen = ({
  route,
  navigation,
}: TabScreenProps<'Assistant'>): ReactNode => {
  const { t } = useTranslation('assistant');
  const listRef = useRef<FlatList<AssistantTurn>>(null);
  const dataOwnerId = useSessionStore(state => state.dataOwnerId);
  const { listing, isUnavailable } = useListing(
    route.params?.listingId ?? null,
  );
  const pinnedListing = isUnavailable ? null : listing;
  const chat = useAssistantChat(pinnedListing?.id ?? null);
  const canAsk = useIsOnline() && !chat.isAnswering;
  const prompts = PROMPT_NAMES.map(name =>
    t(pinnedListing ? `listingPrompts.${name}` : `generalPrompts.${name}`),
  );

  const askQuestion = (text: string): void => {
    chat.askQuestion(text);
    listRef.current?.scrollToOffset({ offset: 0 });
  };

  const clearChat = async (): Promise<void> => {
    if (
      await confirmAction({
        title: t('clear.title'),
        body: t('clear.body'),
        confirmLabel: t('clear.action'),
        isDestructive: true,
      })
    ) {
      useAssistantStore.setState({ turns: [] });
    }
  };
  const clearButton = chat.turns.length > 0 && (
    <IconButton
      icon="trash-can-outline"
      label={t('clear.action')}
      onPress={clearChat}
    />
  );

  return (
    <Screen
      isTab
      header={
        <TabHeader
          title={t('tabs.Assistant', { ns: 'common' })}
          trailing={clearButton}
        />
      }
    >
      {pinnedListing && (
        <PinnedListing
          listing={pinnedListing}
          onUnpin={() => navigation.setParams({ listingId: undefined })}
        />
      )}
      {chat.turns.length > 0 ? (
        <MessageList
          ref={listRef}
          items={[...chat.turns].reverse()}
          renderItem={renderTurn}
        />
      ) : (
        <ScrollView contentContainerStyle={styles.intro}>
          <EmptyState
            icon="creation-outline"
            title={t('intro.title')}
            body={t('intro.body')}
          />
        </ScrollView>
      )}
      <AnswerStatus
        isAnswering={chat.isAnswering}
        failure={chat.failure}
        onRetry={chat.retryQuestion}
      />
      {canAsk && <QuickReplies replies={prompts} onSelect={askQuestion} />}
      <Composer
        // The tab stays mounted across a sign-out, and its typed text must not.
        key={dataOwnerId}
        placeholder={t('placeholder')}
        maxLength={ASSISTANT_LIMITS.questionMaxLength}
        initialText={useQuestionDraftStore.getState().text}
        onChangeText={text => useQuestionDraftStore.setState({ text })}
        isSendDisabled={!canAsk}
        onSend={askQuestion}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({ intro: { flexGrow: 1 } });
