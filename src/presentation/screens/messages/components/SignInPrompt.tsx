import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/common/EmptyState';

export const SignInPrompt = (): ReactNode => {
  const { t } = useTranslation(['chat', 'common']);
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="message-text-outline"
      title={t('inbox.guestTitle')}
      body={t('inbox.guestBody')}
      action={{
        label: t('common:actions.signIn'),
        onPress: () => navigation.navigate('SignIn'),
      }}
    />
  );
};
