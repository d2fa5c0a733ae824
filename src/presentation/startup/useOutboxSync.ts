import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import { useIsOnline } from '../hooks/useIsOnline';
import { LISTING_LISTS_KEY } from '../hooks/useSearchPages';
import { formatFailure } from '../i18n/formatFailure';
import { queryClient } from '../store/queryCache';
import { useUserId } from '../store/sessionStore';
import { showToast } from '../store/toastStore';

export const useOutboxSync = (): void => {
  const { outbox } = useServices();
  const userId = useUserId();
  const isOnline = useIsOnline();

  useEffect(
    () => outbox.setConnection({ userId, isOnline }),
    [outbox, userId, isOnline],
  );

  useEffect(
    () =>
      outbox.onSettled(({ operation, failure }) => {
        // The user did not ask for a read marker, so its failure needs no message.
        if (failure && operation.kind !== 'markConversationRead') {
          showToast(formatFailure(failure));
        }
        if ('listingId' in operation) {
          queryClient.invalidateQueries({ queryKey: [LISTING_LISTS_KEY] });
        }
      }),
    [outbox],
  );
};
