import { z } from 'zod';

import { createPersistedStore } from '../../store/persistedStore';

/** Unsent text by conversation id. */
const messageDraftStore = createPersistedStore<Record<string, string>>({
  key: 'tumas.messageDrafts',
  version: 1,
  schema: z.record(z.string(), z.string()),
  initialState: {},
  isPrivate: true,
});

export const getMessageDraft = (conversationId: string): string =>
  messageDraftStore.getState()[conversationId] ?? '';

export const saveMessageDraft = (
  conversationId: string,
  text: string,
): void => {
  const drafts = { ...messageDraftStore.getState(), [conversationId]: text };
  if (text === '') {
    delete drafts[conversationId];
  }
  messageDraftStore.setState(drafts, true);
};

export const hasMessageDrafts = (): boolean =>
  Object.values(messageDraftStore.getState()).some(text => text.trim() !== '');
