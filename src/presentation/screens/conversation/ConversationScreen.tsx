import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ID_PATTERN } from '../../../domain/models/ids';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import type { ScreenProps } from '../../navigation/routes';
import { useUserId } from '../../store/sessionStore';
import { SignInPrompt } from '../messages/components/SignInPrompt';
import { MissingConversation } from './components/MissingConversation';
import { Thread } from './components/Thread';

/** An id from a mistyped link may not be a valid document path. */
const isConversationId = (text: string): boolean => {
  const parts = text.split('_');
  return parts.length === 2 && parts.every(part => ID_PATTERN.test(part));
};

export const ConversationScreen = ({
  route,
}: ScreenProps<'Conversation'>): ReactNode => {
  const { t } = useTranslation('chat');
  const { conversationId } = route.params;
  const userId = useUserId();
  if (!isConversationId(conversationId)) {
    return <MissingConversation />;
  }
  if (userId === null) {
    return (
      <Screen header={<ScreenHeader title={t('thread.title')} />}>
        <SignInPrompt />
      </Screen>
    );
  }
  return (
    <Thread
      key={`${userId}/${conversationId}`}
      conversationId={conversationId}
      userId={userId}
    />
  );
};
