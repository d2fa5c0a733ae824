import { claimsInspection } from '../../../src/domain/assistant/claimsInspection';
import { isPaymentQuestion } from '../../../src/domain/assistant/isPaymentQuestion';
import {
  type AskAssistantRequest,
  type AskAssistantResponse,
  ASSISTANT_LIMITS,
} from '../../../src/domain/models/callables/askAssistant';
import { DomainError } from '../../../src/domain/models/errors';
import type { Caller } from '../callables/caller';
import type { ServerContext } from '../serverContext';
import type { LanguageModel } from '../serverPorts';
import { type AssistantInput, buildAssistantInput } from './assistantInput';
import { ASSISTANT_INSTRUCTIONS } from './instructions';
import { requireModel } from './model/requireModel';
import { ASSISTANT_POLICY } from './rateLimits/rateLimitPolicy';
import { runRateLimited } from './rateLimits/runRateLimited';
import { truncateText } from './truncateText';

/** Leaves part of the contract's timeoutMs for a cold start and the listing queries. */
const MODEL_TIMEOUT_MS = 20_000;

const generateAnswer = async (
  model: LanguageModel,
  input: AssistantInput,
): Promise<string> => {
  const answer = await model.generateText({
    instructions: ASSISTANT_INSTRUCTIONS,
    input,
    timeoutMs: MODEL_TIMEOUT_MS,
  });
  if (claimsInspection(answer)) {
    throw new DomainError(
      'unavailable',
      'The model answer claims an inspection of the item',
    );
  }
  return truncateText(answer, ASSISTANT_LIMITS.turnMaxLength);
};

export const askAssistant = async (
  context: ServerContext,
  request: AskAssistantRequest,
  caller: Caller,
): Promise<AskAssistantResponse> => {
  const model = requireModel(context);
  const answer = await runRateLimited(
    context,
    { policy: ASSISTANT_POLICY, caller, deviceId: request.deviceId },
    async () =>
      generateAnswer(
        model,
        await buildAssistantInput(context.db, request, caller),
      ),
  );
  return { answer, includesSafetyAdvice: isPaymentQuestion(request.question) };
};
