import type { AssistantInput } from '../../../functions/src/ai/assistantInput';
import type { DescriptionInput } from '../../../functions/src/ai/describeListing';
import {
  ASSISTANT_INSTRUCTIONS,
  DESCRIBE_LISTING_INSTRUCTIONS,
  INTERPRET_QUERY_INSTRUCTIONS,
  LABEL_PHOTOS_INSTRUCTIONS,
} from '../../../functions/src/ai/instructions';
import type {
  LanguageModel,
  ModelRequest,
} from '../../../functions/src/serverPorts';
import { DomainError } from '../../../src/domain/models/errors';
import { writeAssistantAnswer } from './scriptedAssistant';
import { writeDescription } from './scriptedDescription';
import { writeInterpretation } from './scriptedInterpretation';
import { writePhotoLabels } from './scriptedPhotoLabels';

const writeAnswer = ({
  instructions,
  input,
  images = [],
}: ModelRequest): string => {
  switch (instructions) {
    case LABEL_PHOTOS_INSTRUCTIONS:
      return writePhotoLabels(images);
    case DESCRIBE_LISTING_INSTRUCTIONS:
      return writeDescription(input as DescriptionInput);
    case INTERPRET_QUERY_INSTRUCTIONS:
      return writeInterpretation(input.query as string);
    case ASSISTANT_INSTRUCTIONS:
      return writeAssistantAnswer(input as AssistantInput);
    default:
      throw new Error('No script matches request.instructions');
  }
};

/** A deterministic model that fills templates from the request's input. */
export const scriptedModel: LanguageModel = {
  supportsImages: true,
  generateText: async request => {
    try {
      return writeAnswer(request);
    } catch (error) {
      throw new DomainError('unavailable', `Scripted model failed: ${error}`);
    }
  },
};
