import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import type { ScreenProps } from '../../navigation/routes';
import { useUserId } from '../../store/sessionStore';
import { OwnListingsList } from './components/OwnListingsList';

export const MyListingsScreen = ({
  navigation,
}: ScreenProps<'MyListings'>): ReactNode => {
  const { t } = useTranslation(['listing', 'common']);
  const userId = useUserId();
  return (
    <Screen header={<ScreenHeader title={t('mine.title')} />}>
      {userId === null ? (
        <EmptyState
          icon="account-outline"
          title={t('mine.guestTitle')}
          body={t('mine.guestBody')}
          action={{
            label: t('common:actions.signIn'),
            onPress: () => navigation.navigate('SignIn'),
          }}
        />
      ) : (
        <OwnListingsList userId={userId} />
      )}
    </Screen>
  );
};
