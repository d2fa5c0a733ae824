import { createFunctions } from './createFunctions';

module.exports = createFunctions({
  model: null,
  // The operator passes a PushSender and a MediaRemover here. See docs/release.md.
  pushSender: null,
  mediaRemover: null,
});
