import { useMutation } from '@tanstack/react-query';

import type { AssistantTurn } from '../../../../domain/models/assistantTurn';
import {
  askAssistantContract,
  ASSISTANT_LIMITS,
} from '../../../../domain/models/callables/askAssistant';
import { type Failure, getFailure } from '../../../../domain/models/errors';
import { useServices } from '../../../context/ServicesContext';
import { getLanguage } from '../../../i18n/i18n';
import { appendTurn, useAssistantStore } from '../assistantStore';

interface AssistantChat {
  turns: AssistantTurn[];
  isAnswering: boolean;
  /** Set while the last question has no answer, also after a restart. */
  failure: Failure | null;
  askQuestion(text: string): void;
  retryQuestion(): void;
}

export const useAssistantChat = (listingId: string | null): AssistantChat => {
  const { repositories, deviceInfo } = useServices();
  const turns = useAssistantStore(state => state.turns);

  const answerLastQuestion = async (): Promise<void> => {
    const earlierTurns = [...useAssistantStore.getState().turns];
    const question = earlierTurns.pop();
    if (!question) {
      return;
    }
    const { answer, includesSafetyAdvice } = await repositories.callables.call(
      askAssistantContract,
      {
        question: question.text,
        history: earlierTurns
          .filter(turn => turn.listingId === question.listingId)
          .slice(-ASSISTANT_LIMITS.maxHistoryTurnCount)
          .map(({ role, text }) => ({ role, text })),
        listingId: question.listingId,
        language: getLanguage(),
        deviceId: await deviceInfo.getDeviceId(),
      },
    );
    // The question is gone when the user cleared the chat or signed out meanwhile.
    if (useAssistantStore.getState().turns.at(-1) === question) {
      appendTurn({
        role: 'assistant',
        text: answer,
        listingId: question.listingId,
        includesSafetyAdvice,
      });
    }
  };

  const answering = useMutation({ mutationFn: answerLastQuestion });
  const isUnanswered = turns.at(-1)?.role === 'user' && !answering.isPending;

  return {
    turns,
    isAnswering: answering.isPending,
    failure: isUnanswered ? getFailure(answering.error) : null,
    askQuestion: text => {
      appendTurn({
        role: 'user',
        text,
        listingId,
        includesSafetyAdvice: false,
      });
      answering.mutate();
    },
    retryQuestion: answering.mutate,
  };
};
