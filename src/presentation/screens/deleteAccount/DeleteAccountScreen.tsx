import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { CardColumn } from '../../components/common/CardColumn';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SectionCard } from '../../components/common/SectionCard';
import { Typography } from '../../components/common/Typography';
import { FormTextField } from '../../components/forms/FormTextField';
import type { ScreenProps } from '../../navigation/routes';
import { useUserId } from '../../store/sessionStore';
import { useDeleteAccountForm } from './hooks/useDeleteAccountForm';

export const DeleteAccountScreen = ({
  navigation,
}: ScreenProps<'DeleteAccount'>): ReactNode => {
  const { t } = useTranslation(['profile', 'auth', 'common']);
  const isMember = useUserId() !== null;
  const { control, isDeleting, submitForm } = useDeleteAccountForm();
  return (
    <Screen
      background="groupedPage"
      header={<ScreenHeader title={t('deleteAccount.title')} />}
    >
      <CardColumn>
        <Notice tone="warning" body={t('deleteAccount.warning')} />
        <SectionCard title={t('deleteAccount.removedTitle')}>
          <Typography color="textSecondary">
            {t('deleteAccount.removedBody')}
          </Typography>
        </SectionCard>
        <SectionCard title={t('deleteAccount.keptTitle')}>
          <Typography color="textSecondary">
            {t('deleteAccount.keptBody')}
          </Typography>
        </SectionCard>
        {isMember ? (
          <>
            <FormTextField
              control={control}
              name="password"
              label={t('auth:password')}
              hint={t('deleteAccount.passwordHint')}
              secureTextEntry
              autoCapitalize="none"
              autoCorrect={false}
              autoComplete="current-password"
            />
            <Button
              label={t('deleteAccount.submit')}
              variant="danger"
              isLoading={isDeleting}
              onPress={submitForm}
            />
          </>
        ) : (
          <Button
            label={t('common:actions.signIn')}
            onPress={() => navigation.navigate('SignIn')}
          />
        )}
      </CardColumn>
    </Screen>
  );
};
