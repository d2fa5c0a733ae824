import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { displayNameSchema } from '../../../../domain/models/credentials';
import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import { Sheet } from '../../../components/common/Sheet';
import { FormTextField } from '../../../components/forms/FormTextField';
import { useServices } from '../../../context/ServicesContext';
import { formatError } from '../../../i18n/formatFailure';

interface Props {
  userId: string;
  currentName: string;
  onClose(): void;
}

const formSchema = z.object({ displayName: displayNameSchema });

export const DisplayNameSheet = ({
  userId,
  currentName,
  onClose,
}: Props): ReactNode => {
  const { t } = useTranslation(['profile', 'auth', 'common']);
  const { users } = useServices().repositories;
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName: currentName },
  });
  const saving = useMutation({
    mutationFn: (displayName: string) =>
      users.setDisplayName(userId, displayName),
    onSuccess: onClose,
  });
  const submitForm = form.handleSubmit(({ displayName }) =>
    saving.mutate(displayName),
  );

  return (
    <Sheet title={t('editName')} onClose={onClose}>
      <View style={styles.form}>
        <FormTextField
          control={form.control}
          name="displayName"
          label={t('auth:displayName')}
          hint={t('auth:displayNameHint')}
          autoComplete="name"
          autoCapitalize="words"
          returnKeyType="done"
          onSubmitEditing={submitForm}
          isInSheet
        />
        {saving.isError && (
          <Notice tone="danger" body={formatError(saving.error)} />
        )}
        <Button
          label={t('common:actions.save')}
          isLoading={saving.isPending}
          onPress={submitForm}
        />
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({ form: { gap: 14 } });
