import { z } from 'zod';

import type { SeenTimes } from '../../domain/chat/countUnread';
import { createPersistedStore } from './persistedStore';

/** An entry matters only until the server has recounted, so old ones are dropped. */
const MAX_ENTRY_COUNT = 100;

export const useSeenMessagesStore = createPersistedStore<SeenTimes>({
  key: 'tumas.seenMessages',
  version: 1,
  schema: z.record(z.string(), z.number()),
  initialState: {},
  isPrivate: true,
});

export const saveSeenTime = (conversationId: string, sentAt: number): void => {
  const { [conversationId]: seenAt = 0, ...otherTimes } =
    useSeenMessagesStore.getState();
  if (sentAt > seenAt) {
    const recentEntries = Object.entries(otherTimes).slice(1 - MAX_ENTRY_COUNT);
    useSeenMessagesStore.setState(
      { ...Object.fromEntries(recentEntries), [conversationId]: sentAt },
      true,
    );
  }
};
