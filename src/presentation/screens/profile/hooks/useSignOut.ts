import {
  onlineManager,
  useMutation,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { isDraftEmpty } from '../../../../domain/posting/draft';
import { type Services, useServices } from '../../../context/ServicesContext';
import { clearPrivateData } from '../../../store/clearPrivateData';
import { confirmAction } from '../../../store/confirmationStore';
import { getUserId } from '../../../store/sessionStore';
import { showErrorToast } from '../../../store/toastStore';
import { hasMessageDrafts } from '../../conversation/messageDraftStore';
import { useDraftStore } from '../../posting/store/draftStore';
import { removeDraftUploads } from '../../posting/store/photoUploads';

const CLEANUP_TIMEOUT_MS = 5000;

/**
 * Removes the push token and the drafts' uploads. A failure does not stop the
 * sign-out: the device drops every push that is not for the signed-in member.
 */
const removeRemoteDeviceData = async (
  { deviceInfo, mediaStore, repositories }: Services,
  userId: string,
): Promise<void> => {
  const deviceId = await deviceInfo.getDeviceId();
  await Promise.race([
    Promise.allSettled([
      repositories.devices.removeDevice(userId, deviceId),
      removeDraftUploads(mediaStore, userId),
    ]),
    new Promise(resolve => setTimeout(resolve, CLEANUP_TIMEOUT_MS)),
  ]);
};

export const useSignOut = (): UseMutationResult<void, unknown, void> => {
  const { t } = useTranslation('profile');
  const services = useServices();

  const hasUnsentWork = (): boolean =>
    services.outbox
      .getEntries()
      .some(entry => entry.operation.kind !== 'markConversationRead') ||
    hasMessageDrafts() ||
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
      const userId = getUserId();
      if (userId !== null && onlineManager.isOnline()) {
        await removeRemoteDeviceData(services, userId);
      }
      await services.repositories.auth.signOut();
      await clearPrivateData(services);
    },
    onError: showErrorToast,
  });
};
