import { createFunctions } from '../../functions/src/createFunctions';
import { createLocalMediaRemover } from '../standIns/media/localMediaRemover';
import { createLocalPushSender } from '../standIns/push/localPushSender';

const standInUrl = process.env.STAND_IN_URL ?? '';

module.exports = createFunctions({
  model: null,
  pushSender: createLocalPushSender(standInUrl),
  mediaRemover: createLocalMediaRemover(standInUrl),
});
