import { useEffect, useMemo, useState } from 'react';

import {
  listOutgoingMessages,
  type OutgoingMessage,
} from '../../domain/chat/outgoingMessages';
import type { OutboxEntry } from '../../domain/outbox/Outbox';
import { useServices } from '../context/ServicesContext';
import { useOutboxEntries } from './useOutboxEntries';

const NO_ENTRIES: OutboxEntry[] = [];

const isMessageEntry = ({ operation }: OutboxEntry): boolean =>
  operation.kind === 'sendMessage';

/**
 * Returns the outbox's messages, oldest first. An acknowledgement can precede the
 * listener's snapshot, so a delivered message stays until `storedItems` changes.
 */
export const useOutgoingMessages = (
  storedItems: unknown[] | undefined,
): OutgoingMessage[] => {
  const { outbox } = useServices();
  const queuedEntries = useOutboxEntries(isMessageEntry);
  const [deliveredEntries, setDeliveredEntries] = useState(NO_ENTRIES);

  useEffect(() => {
    setDeliveredEntries(NO_ENTRIES);
    return outbox.onSettled(entry => {
      if (isMessageEntry(entry)) {
        setDeliveredEntries(entries => [...entries, entry]);
      }
    });
  }, [outbox, storedItems]);

  return useMemo(
    () => [
      ...listOutgoingMessages(deliveredEntries, 'sent'),
      ...listOutgoingMessages(queuedEntries, 'pending'),
    ],
    [deliveredEntries, queuedEntries],
  );
};
