import { type CallableFunction, onCall } from 'firebase-functions/https';
import { defineSecret } from 'firebase-functions/params';

import { askAssistantContract } from '../../../../src/domain/models/callables/askAssistant';
import { describeListingContract } from '../../../../src/domain/models/callables/describeListing';
import { interpretQueryContract } from '../../../../src/domain/models/callables/interpretQuery';
import type { CloudFunctions } from '../../serverContext';

const AI_CONTRACTS = [
  askAssistantContract,
  describeListingContract,
  interpretQueryContract,
];

/** Redeclares the AI callables with the MODEL_API_KEY secret. No other function receives it. */
export const bindModelSecret = (functions: CloudFunctions): CloudFunctions => {
  const secrets = [defineSecret('MODEL_API_KEY')];
  const boundFunctions = { ...functions };
  for (const { name } of AI_CONTRACTS) {
    const callable = functions[name] as CallableFunction<unknown, unknown>;
    boundFunctions[name] = onCall({ secrets }, call => callable.run(call));
  }
  return boundFunctions;
};
