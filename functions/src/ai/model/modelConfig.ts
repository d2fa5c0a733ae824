import { z } from 'zod';

export interface ModelConfig {
  /** The full URL of a chat-completions endpoint. */
  endpointUrl: string;
  modelName: string;
  apiKey: string | null;
  supportsImages: boolean;
}

const environmentSchema = z.object({
  MODEL_ENDPOINT_URL: z.url({ protocol: /^https?$/ }),
  MODEL_NAME: z.string().trim().min(1),
  MODEL_API_KEY: z.string().trim().optional(),
  MODEL_SUPPORTS_IMAGES: z.stringbool().default(false),
});

/** Returns null without MODEL_ENDPOINT_URL. Throws on an invalid configuration. */
export const readModelConfig = (
  environment: Record<string, string | undefined>,
): ModelConfig | null => {
  if (!environment.MODEL_ENDPOINT_URL) {
    return null;
  }
  const { data, error } = environmentSchema.safeParse(environment);
  if (error) {
    throw new Error(`Invalid model configuration:\n${z.prettifyError(error)}`);
  }
  return {
    endpointUrl: data.MODEL_ENDPOINT_URL,
    modelName: data.MODEL_NAME,
    apiKey: data.MODEL_API_KEY || null,
    supportsImages: data.MODEL_SUPPORTS_IMAGES,
  };
};
