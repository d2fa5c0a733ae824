import type {
  InterpretQueryRequest,
  QueryInterpretation,
} from '../../../src/domain/models/callables/interpretQuery';
import type { Caller } from '../callables/caller';
import type { ServerContext } from '../serverContext';
import { INTERPRET_QUERY_INSTRUCTIONS } from './instructions';
import { requireModel } from './model/requireModel';
import { parseInterpretation } from './parseInterpretation';
import { QUERY_POLICY } from './rateLimits/rateLimitPolicy';
import { runRateLimited } from './rateLimits/runRateLimited';

/** Leaves part of the contract's timeoutMs for the network and the rate limits. */
const MODEL_TIMEOUT_MS = 3_000;

export const interpretQuery = async (
  context: ServerContext,
  { query, deviceId }: InterpretQueryRequest,
  caller: Caller,
): Promise<QueryInterpretation> => {
  const model = requireModel(context);
  return runRateLimited(
    context,
    { policy: QUERY_POLICY, caller, deviceId },
    async () => {
      const answer = await model.generateText({
        instructions: INTERPRET_QUERY_INSTRUCTIONS,
        input: { query },
        timeoutMs: MODEL_TIMEOUT_MS,
      });
      return parseInterpretation(answer);
    },
  );
};
