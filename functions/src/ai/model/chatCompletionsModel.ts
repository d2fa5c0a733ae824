import { warn } from 'firebase-functions/logger';
import { z } from 'zod';

import { DomainError } from '../../../../src/domain/models/errors';
import type { LanguageModel, ModelRequest } from '../../serverPorts';
import type { ModelConfig } from './modelConfig';

const INCOMPLETE_FINISH_REASONS = ['content_filter', 'length'];

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({
    content: z.string().trim().nullish(),
    refusal: z.string().nullish(),
  }),
});
const completionSchema = z.object({
  choices: z.tuple([choiceSchema], z.unknown()),
});

const buildUserContent = ({
  input,
  images = [],
}: ModelRequest): string | object[] => {
  const text = JSON.stringify(input);
  // Text-only endpoints may not accept an array of content parts.
  if (images.length === 0) {
    return text;
  }
  return [
    { type: 'text', text },
    ...images.map(image => ({
      type: 'image_url',
      image_url: { url: `data:image/jpeg;base64,${image}` },
    })),
  ];
};

const fetchCompletion = async (
  config: ModelConfig,
  request: ModelRequest,
): Promise<unknown> => {
  const response = await fetch(config.endpointUrl, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(config.apiKey && { Authorization: `Bearer ${config.apiKey}` }),
    },
    body: JSON.stringify({
      model: config.modelName,
      messages: [
        { role: 'system', content: request.instructions },
        { role: 'user', content: buildUserContent(request) },
      ],
    }),
    // Users' text and photos go only to the configured endpoint.
    redirect: 'error',
    // The signal also aborts the reading of the response body.
    signal: AbortSignal.timeout(request.timeoutMs),
  });
  if (!response.ok) {
    throw new Error(`HTTP status ${response.status}`);
  }
  return response.json();
};

const getCompletionText = (completion: unknown): string => {
  const [{ message, finish_reason: finishReason }] =
    completionSchema.parse(completion).choices;
  if (message.refusal) {
    throw new Error('message.refusal is set');
  }
  if (finishReason && INCOMPLETE_FINISH_REASONS.includes(finishReason)) {
    throw new Error(`finish_reason is ${finishReason}`);
  }
  if (!message.content) {
    throw new Error('message.content is empty');
  }
  return message.content;
};

export const createChatCompletionsModel = (
  config: ModelConfig,
): LanguageModel => ({
  supportsImages: config.supportsImages,
  secretNames: ['MODEL_API_KEY'],
  generateText: async request => {
    try {
      return getCompletionText(await fetchCompletion(config, request));
    } catch (error) {
      // The cause can name the endpoint, so it is logged and not sent to the app.
      warn('Model request failed', error);
      throw new DomainError('unavailable', 'The model request failed');
    }
  },
});
