import { z } from 'zod';
import { create } from 'zustand';

import { createPersistedStore } from '../store/persistedStore';

export const useNotificationSettingsStore = createPersistedStore({
  key: 'tumas.notificationSettings',
  version: 1,
  schema: z.object({
    isEnabled: z.boolean(),
    hasRequestedPermission: z.boolean(),
  }),
  initialState: { isEnabled: true, hasRequestedPermission: false },
  isPrivate: true,
});

/** The thread that is focused while the app is in the foreground. */
export const useActiveConversationStore = create<{
  conversationId: string | null;
}>(() => ({ conversationId: null }));
