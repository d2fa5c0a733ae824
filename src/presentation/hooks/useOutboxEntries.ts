import { useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { OutboxEntry } from '../../domain/outbox/Outbox';
import { useServices } from '../context/ServicesContext';
import { useUserId } from '../store/sessionStore';

/** Returns the member's matching entries, oldest first. The array is stable while they are unchanged. */
export const useOutboxEntries = (
  isMatch: (entry: OutboxEntry) => boolean,
): OutboxEntry[] => {
  const { outbox } = useServices();
  const userId = useUserId();
  const selectEntries = useShallow((entries: OutboxEntry[]) =>
    entries.filter(entry => entry.userId === userId && isMatch(entry)),
  );
  return useSyncExternalStore(outbox.onChange, () =>
    selectEntries(outbox.getEntries()),
  );
};
