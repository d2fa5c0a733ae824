import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardColumn } from '../../components/common/CardColumn';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { MenuCard } from '../../components/common/MenuCard';
import { useIsModerator } from '../../hooks/useIsModerator';
import type { ScreenProps } from '../../navigation/routes';
import { useSessionStore } from '../../store/sessionStore';
import { AccountCard } from './components/AccountCard';
import { SettingsCard } from './components/SettingsCard';
import { useSignOut } from './hooks/useSignOut';

export const ProfileScreen = ({
  navigation,
}: ScreenProps<'Profile'>): ReactNode => {
  const { t } = useTranslation('profile');
  const session = useSessionStore(state => state.session);
  const isModerator = useIsModerator();
  const signOut = useSignOut();

  return (
    <Screen
      background="groupedPage"
      header={<ScreenHeader title={t('title')} />}
    >
      <CardColumn>
        <AccountCard session={session} />
        <MenuCard>
          {session && (
            <ListRow
              icon="tag-multiple-outline"
              title={t('myListings')}
              onPress={() => navigation.navigate('MyListings')}
            />
          )}
          <ListRow
            icon="hand-heart-outline"
            title={t('charity')}
            subtitle={t('charityHint')}
            onPress={() => navigation.navigate('Charity')}
          />
          {isModerator && (
            <ListRow
              icon="shield-account-outline"
              title={t('moderation')}
              onPress={() => navigation.navigate('Moderation')}
            />
          )}
        </MenuCard>
        <SettingsCard isMember={session !== null} />
        <MenuCard>
          <ListRow
            icon="information-outline"
            title={t('about.title')}
            onPress={() => navigation.navigate('About')}
          />
          {session && (
            <>
              <ListRow
                icon="logout"
                title={t('signOut.action')}
                trailing={null}
                disabled={signOut.isPending}
                onPress={signOut.mutate}
              />
              <ListRow
                icon="account-remove-outline"
                title={t('deleteAccount.title')}
                isDestructive
                onPress={() => navigation.navigate('DeleteAccount')}
              />
            </>
          )}
        </MenuCard>
      </CardColumn>
    </Screen>
  );
};
