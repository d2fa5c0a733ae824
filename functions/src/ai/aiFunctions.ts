import { askAssistantContract } from '../../../src/domain/models/callables/askAssistant';
import { describeListingContract } from '../../../src/domain/models/callables/describeListing';
import { interpretQueryContract } from '../../../src/domain/models/callables/interpretQuery';
import { defineCallable } from '../callables/defineCallable';
import type { CloudFunctions, ServerContext } from '../serverContext';
import { askAssistant } from './askAssistant';
import { describeListing } from './describeListing';
import { interpretQuery } from './interpretQuery';

export const createAiFunctions = (context: ServerContext): CloudFunctions => {
  const options = { secrets: context.model?.secretNames ?? [] };
  return {
    [askAssistantContract.name]: defineCallable(
      askAssistantContract,
      (request, caller) => askAssistant(context, request, caller),
      options,
    ),
    [describeListingContract.name]: defineCallable(
      describeListingContract,
      (request, caller) => describeListing(context, request, caller),
      options,
    ),
    [interpretQueryContract.name]: defineCallable(
      interpretQueryContract,
      (request, caller) => interpretQuery(context, request, caller),
      options,
    ),
  };
};
