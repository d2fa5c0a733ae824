import { z } from 'zod';

import type { Session } from '../../domain/models/user';
import { createPersistedStore } from './persistedStore';

interface SessionState {
  /** Saved here because the Auth SDK waits for the network before it reports its user. */
  session: Session | null;
  /** The member whose private data is on the device. It outlives a revoked session. */
  dataOwnerId: string | null;
}

export const useSessionStore = createPersistedStore<SessionState>({
  key: 'tumas.session',
  version: 1,
  schema: z.object({
    session: z.object({ userId: z.string(), email: z.string() }).nullable(),
    dataOwnerId: z.string().nullable(),
  }),
  initialState: { session: null, dataOwnerId: null },
  isPrivate: true,
});

/** Returns null for a guest. */
export const useUserId = (): string | null =>
  useSessionStore(state => state.session?.userId ?? null);

export const getUserId = (): string | null =>
  useSessionStore.getState().session?.userId ?? null;
