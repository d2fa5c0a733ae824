import { onlineManager } from '@tanstack/react-query';

import { useServices } from '../../../context/ServicesContext';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { i18n } from '../../../i18n/i18n';
import { showErrorToast, showToast } from '../../../store/toastStore';

export interface BlockState {
  /** Undefined while it loads. */
  isBlocked: boolean | undefined;
  setIsBlocked(isBlocked: boolean): void;
}

export const useBlock = (
  userId: string,
  partnerId: string | null,
): BlockState => {
  const { blocks } = useServices().repositories;
  const { data: blockedUserIds } = useLiveQuery<string[]>(
    ['blockedUserIds', userId],
    observer => blocks.watchBlockedUserIds(userId, observer),
  );
  const isBlocked = blockedUserIds?.some(id => id === partnerId);

  const setIsBlocked = (shouldBlock: boolean): void => {
    // Only the server enforces a block, so a queued one would protect nobody.
    if (partnerId === null || !onlineManager.isOnline()) {
      showToast(i18n.t('errors:offline'));
      return;
    }
    const write = shouldBlock
      ? blocks.blockUser(userId, partnerId)
      : blocks.unblockUser(userId, partnerId);
    write.catch(showErrorToast);
  };

  return { isBlocked, setIsBlocked };
};
