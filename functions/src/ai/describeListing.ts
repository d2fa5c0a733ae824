import type {
  DescribeListingRequest,
  DescribeListingResponse,
} from '../../../src/domain/models/callables/describeListing';
import { LIMITS } from '../../../src/domain/models/limits';
import type { Caller } from '../callables/caller';
import type { ServerContext } from '../serverContext';
import type { LanguageModel } from '../serverPorts';
import {
  DESCRIBE_LISTING_INSTRUCTIONS,
  LABEL_PHOTOS_INSTRUCTIONS,
} from './instructions';
import { requireModel } from './model/requireModel';
import { DESCRIPTION_POLICY } from './rateLimits/rateLimitPolicy';
import { runRateLimited } from './rateLimits/runRateLimited';
import { truncateText } from './truncateText';

// Their sum stays below the contract's timeoutMs.
const LABEL_TIMEOUT_MS = 10_000;
const DESCRIPTION_TIMEOUT_MS = 18_000;

const MAX_LABEL_COUNT = 12;
const LABEL_MAX_LENGTH = 80;
const LIST_MARKER = /^\s*(?:[-*•]|\d+[.)])\s+/;

export type DescriptionInput = Omit<
  DescribeListingRequest,
  'photos' | 'deviceId'
> & { photoLabels: string[] };

const parseLabels = (answer: string): string[] =>
  answer
    .split('\n')
    .map(line => line.replace(LIST_MARKER, '').trim())
    .filter(label => label !== '')
    .slice(0, MAX_LABEL_COUNT)
    .map(label => truncateText(label, LABEL_MAX_LENGTH));

const labelPhotos = async (
  model: LanguageModel,
  { photos, title, language }: DescribeListingRequest,
): Promise<string[]> => {
  if (!model.supportsImages || photos.length === 0) {
    return [];
  }
  try {
    const answer = await model.generateText({
      instructions: LABEL_PHOTOS_INSTRUCTIONS,
      input: { title, language },
      images: photos,
      timeoutMs: LABEL_TIMEOUT_MS,
    });
    return parseLabels(answer);
  } catch {
    // The fields and the seller's text are enough for a description.
    return [];
  }
};

const generateDescription = async (
  model: LanguageModel,
  request: DescribeListingRequest,
): Promise<DescribeListingResponse> => {
  const { title, category, condition, sellerText, language } = request;
  const input: DescriptionInput = {
    title,
    category,
    condition,
    sellerText,
    language,
    photoLabels: await labelPhotos(model, request),
  };
  const answer = await model.generateText({
    instructions: DESCRIBE_LISTING_INSTRUCTIONS,
    input,
    timeoutMs: DESCRIPTION_TIMEOUT_MS,
  });
  return { description: truncateText(answer, LIMITS.descriptionMaxLength) };
};

export const describeListing = async (
  context: ServerContext,
  request: DescribeListingRequest,
  caller: Caller,
): Promise<DescribeListingResponse> => {
  const model = requireModel(context);
  return runRateLimited(
    context,
    { policy: DESCRIPTION_POLICY, caller, deviceId: request.deviceId },
    () => generateDescription(model, request),
  );
};
