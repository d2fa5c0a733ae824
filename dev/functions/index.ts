import { createChatCompletionsModel } from '../../functions/src/ai/model/chatCompletionsModel';
import { readModelConfig } from '../../functions/src/ai/model/modelConfig';
import { createFunctions } from '../../functions/src/createFunctions';
import { createLocalMediaRemover } from '../standIns/media/localMediaRemover';
import { scriptedModel } from '../standIns/model/scriptedModel';
import { createLocalPushSender } from '../standIns/push/localPushSender';

const standInUrl = process.env.STAND_IN_URL ?? '';
const modelConfig = readModelConfig(process.env);

module.exports = createFunctions({
  model: modelConfig ? createChatCompletionsModel(modelConfig) : scriptedModel,
  pushSender: createLocalPushSender(standInUrl),
  mediaRemover: createLocalMediaRemover(standInUrl),
});
