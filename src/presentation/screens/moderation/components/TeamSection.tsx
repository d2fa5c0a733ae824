import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/common/Button';
import { CardColumn } from '../../../components/common/CardColumn';
import { SectionCard } from '../../../components/common/SectionCard';
import { Typography } from '../../../components/common/Typography';
import { FormTextField } from '../../../components/forms/FormTextField';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useRoleForm } from '../hooks/useRoleForm';

export const TeamSection = (): ReactNode => {
  const { t } = useTranslation('moderation');
  const isOnline = useIsOnline();
  const { control, pendingRequest, submitRole } = useRoleForm();
  const isDisabled = !isOnline || pendingRequest !== null;
  return (
    <CardColumn>
      <SectionCard title={t('team.title')}>
        <Typography variant="note" color="textSecondary">
          {t('team.body')}
        </Typography>
        <FormTextField
          control={control}
          name="email"
          label={t('team.email')}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          containerStyle={styles.field}
        />
        <Button
          label={t('team.promote')}
          disabled={isDisabled}
          isLoading={pendingRequest?.isModerator === true}
          onPress={() => submitRole(true)}
        />
        <Button
          label={t('team.demote')}
          variant="danger"
          disabled={isDisabled}
          isLoading={pendingRequest?.isModerator === false}
          onPress={() => submitRole(false)}
        />
      </SectionCard>
    </CardColumn>
  );
};

const styles = StyleSheet.create({
  field: { marginVertical: 8 },
});
