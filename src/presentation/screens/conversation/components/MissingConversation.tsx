import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/common/EmptyState';
import { Screen } from '../../../components/common/Screen';
import { ScreenHeader } from '../../../components/common/ScreenHeader';

export const MissingConversation = (): ReactNode => {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader title={t('thread.title')} />}>
      <EmptyState
        icon="message-off-outline"
        title={t('thread.missingTitle')}
        body={t('thread.missingBody')}
        action={{
          label: t('thread.openInbox'),
          onPress: () =>
            navigation.navigate('Tabs', { screen: 'Messages' }, { pop: true }),
        }}
      />
    </Screen>
  );
};
