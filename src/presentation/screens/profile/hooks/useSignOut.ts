import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { isDraftEmpty } from '../../../../domain/posting/draft';
import { useServices } from '../../../context/ServicesContext';
import { useUnregisterDevice } from '../../../notifications/useUnregisterDevice';
import { clearPrivateData } from '../../../store/clearPrivateData';
import { confirmAction } from '../../../store/confirmationStore';
import { showErrorToast } from '../../../store/toastStore';
import { useDraftStore } from '../../posting/store/draftStore';

export const useSignOut = (): UseMutationResult<void, unknown, void> => {
  const { t } = useTranslation('profile');
  const services = useServices();
  const unregisterDevice = useUnregisterDevice();

  const hasUnsentWork = (): boolean =>
    services.outbox
      .getEntries()
      .some(entry => entry.operation.kind !== 'markConversationRead') ||
    !useDraftStore.getState().drafts.every(isDraftEmpty);

  const confirmLoss = (): Promise<boolean> =>
    confirmAction({
      title: t('signOut.title'),
      body: t('signOut.body'),
      confirmLabel: t('signOut.confirm'),
      isDestructive: true,
    });

  return useMutation({
    mutationFn: async () => {
      if (hasUnsentWork() && !(await confirmLoss())) {
        return;
      }
      await unregisterDevice();
      await services.repositories.auth.signOut();
      await clearPrivateData(services);
    },
    onError: showErrorToast,
  });
};
