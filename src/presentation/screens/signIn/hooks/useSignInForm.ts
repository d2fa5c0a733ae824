import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import {
  CREDENTIAL_SCHEMAS,
  type Credentials,
  type SignInMode,
} from '../../../../domain/models/credentials';
import type { Session } from '../../../../domain/models/user';
import { useServices } from '../../../context/ServicesContext';
import { getLanguage } from '../../../i18n/i18n';
import { clearPrivateData } from '../../../store/clearPrivateData';
import { useSessionStore } from '../../../store/sessionStore';

interface SignInForm {
  mode: SignInMode;
  form: UseFormReturn<Credentials>;
  request: UseMutationResult<void, Error, Credentials>;
  changeMode(mode: SignInMode): void;
  submitForm(): void;
}

/** One form serves all three modes, so that switching keeps what was typed. */
export const useSignInForm = (): SignInForm => {
  const services = useServices();
  const { auth } = services.repositories;
  const navigation = useNavigation();
  const [mode, setMode] = useState<SignInMode>('signIn');
  const form = useForm<Credentials>({
    resolver: zodResolver(CREDENTIAL_SCHEMAS[mode]),
    defaultValues: { displayName: '', email: '', password: '' },
  });

  const startSession = async (session: Session): Promise<void> => {
    const { dataOwnerId } = useSessionStore.getState();
    if (dataOwnerId !== null && dataOwnerId !== session.userId) {
      await clearPrivateData(services);
    }
    useSessionStore.setState({ session, dataOwnerId: session.userId });
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };

  const request = useMutation({
    mutationFn: async ({ displayName, email, password }: Credentials) => {
      switch (mode) {
        case 'signIn':
          return startSession(await auth.signIn(email, password));
        case 'signUp':
          return startSession(await auth.signUp(displayName, email, password));
        case 'passwordReset':
          return auth.sendPasswordReset(email, getLanguage());
      }
    },
    // The variables hold the password.
    gcTime: 0,
  });

  return {
    mode,
    form,
    request,
    changeMode: nextMode => {
      form.reset(form.getValues());
      request.reset();
      setMode(nextMode);
    },
    submitForm: () => {
      if (!request.isPending) {
        form.handleSubmit(credentials => request.mutate(credentials))();
      }
    },
  };
};
