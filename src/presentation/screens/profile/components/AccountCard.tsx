import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Session } from '../../../../domain/models/user';
import { Avatar } from '../../../components/common/Avatar';
import { Button } from '../../../components/common/Button';
import { IconButton } from '../../../components/common/IconButton';
import { SectionCard } from '../../../components/common/SectionCard';
import { Typography } from '../../../components/common/Typography';
import { useUser } from '../../../hooks/useUser';
import { DisplayNameSheet } from './DisplayNameSheet';

interface Props {
  session: Session | null;
}

export const AccountCard = ({ session }: Props): ReactNode => {
  const { t } = useTranslation(['profile', 'common']);
  const navigation = useNavigation();
  const displayName =
    useUser(session?.userId ?? null).data?.displayName ?? null;
  const [isEditing, setIsEditing] = useState(false);

  return (
    <SectionCard style={styles.card}>
      <View style={styles.row}>
        <Avatar displayName={displayName} size={56} />
        <View style={styles.texts}>
          <Typography variant="title">
            {session ? displayName : t('guest.title')}
          </Typography>
          <Typography
            variant="note"
            color="textSecondary"
            numberOfLines={session ? 1 : undefined}
          >
            {session ? session.email : t('guest.body')}
          </Typography>
        </View>
        {session && (
          <IconButton
            icon="pencil-outline"
            label={t('editName')}
            onPress={() => setIsEditing(true)}
          />
        )}
      </View>
      {!session && (
        <Button
          label={t('common:actions.signIn')}
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
      {session && isEditing && (
        <DisplayNameSheet
          userId={session.userId}
          currentName={displayName ?? ''}
          onClose={() => setIsEditing(false)}
        />
      )}
    </SectionCard>
  );
};

const styles = StyleSheet.create({
  card: { gap: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1 },
});
