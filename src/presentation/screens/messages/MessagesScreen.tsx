import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/common/Screen';
import { TabHeader } from '../../components/common/ScreenHeader';
import { useUserId } from '../../store/sessionStore';
import { Inbox } from './components/Inbox';
import { SignInPrompt } from './components/SignInPrompt';

export const MessagesScreen = (): ReactNode => {
  const { t } = useTranslation();
  const userId = useUserId();
  return (
    <Screen isTab header={<TabHeader title={t('tabs.Messages')} />}>
      {userId === null ? (
        <SignInPrompt />
      ) : (
        <Inbox key={userId} userId={userId} />
      )}
    </Screen>
  );
};
