import { z } from 'zod';

import {
  type AssistantTurn,
  assistantTurnSchema,
} from '../../../domain/models/assistantTurn';
import { createId } from '../../../domain/models/ids';
import { buildLenientArraySchema } from '../../../domain/storage/deviceRecord';
import { createPersistedStore } from '../../store/persistedStore';
import { getUserId } from '../../store/sessionStore';

const MAX_STORED_TURN_COUNT = 200;

export const useAssistantStore = createPersistedStore<{
  turns: AssistantTurn[];
}>({
  key: 'tumas.assistant',
  version: 1,
  schema: z.object({ turns: buildLenientArraySchema(assistantTurnSchema) }),
  initialState: { turns: [] },
  isPrivate: true,
});

/** Apart from the turns, so that a keystroke does not save the whole history. */
export const useQuestionDraftStore = createPersistedStore<{ text: string }>({
  key: 'tumas.assistantDraft',
  version: 1,
  schema: z.object({ text: z.string() }),
  initialState: { text: '' },
  isPrivate: true,
});

export const appendTurn = (
  fields: Omit<AssistantTurn, 'id' | 'ownerKey' | 'createdAt'>,
): void => {
  const turn = {
    ...fields,
    id: createId(),
    ownerKey: getUserId() ?? 'guest',
    createdAt: Date.now(),
  };
  useAssistantStore.setState(({ turns }) => ({
    turns: [...turns, turn].slice(-MAX_STORED_TURN_COUNT),
  }));
};
