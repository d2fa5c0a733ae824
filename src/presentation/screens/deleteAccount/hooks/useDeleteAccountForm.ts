import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type Control, useForm } from 'react-hook-form';
import { z } from 'zod';

import { deleteAccountContract } from '../../../../domain/models/callables/deleteAccount';
import { currentPasswordSchema } from '../../../../domain/models/credentials';
import { getFailure } from '../../../../domain/models/errors';
import { useServices } from '../../../context/ServicesContext';
import { showErrorToast } from '../../../store/toastStore';
import { clearDeletedAccount } from '../clearDeletedAccount';

const formSchema = z.object({ password: currentPasswordSchema });

interface DeleteAccountForm {
  control: Control<z.infer<typeof formSchema>>;
  isDeleting: boolean;
  submitForm(): void;
}

export const useDeleteAccountForm = (): DeleteAccountForm => {
  const services = useServices();
  const { auth, callables } = services.repositories;
  const navigation = useNavigation();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { password: '' },
  });

  const deletion = useMutation({
    mutationFn: async () => {
      await auth.reauthenticate(form.getValues('password'));
      await callables.call(deleteAccountContract, {});
      navigation.dispatch(StackActions.popToTop());
      await clearDeletedAccount(services);
    },
    onError: error =>
      getFailure(error).code === 'invalidCredentials'
        ? form.setError('password', {
            message: 'profile:deleteAccount.wrongPassword',
          })
        : showErrorToast(error),
  });

  return {
    control: form.control,
    isDeleting: deletion.isPending,
    submitForm: form.handleSubmit(() => deletion.mutate()),
  };
};
