import { existsSync } from 'node:fs';

import { createChatCompletionsModel } from './ai/model/chatCompletionsModel';
import { readModelConfig } from './ai/model/modelConfig';
import { createFunctions } from './createFunctions';

// The Firebase CLI discovers the functions without loading .env, and requires
// every declared secret to exist. So the secret is declared only with a model.
if (existsSync('.env')) {
  process.loadEnvFile('.env');
}
const modelConfig = readModelConfig(process.env);

module.exports = createFunctions({
  model: modelConfig && createChatCompletionsModel(modelConfig),
  // The operator passes a PushSender and a MediaRemover here. See docs/release.md.
  pushSender: null,
  mediaRemover: null,
});
