import type { OperationSenders } from '../../domain/outbox/Outbox';
import { createChatSenders } from './chatSenders';
import { createFavoriteSender } from './favoriteSender';
import { createListingSenders } from './listingSenders';
import { createListingStatusSender } from './listingStatusSender';
import type { SenderDependencies } from './senderDependencies';

export const createSenders = (
  dependencies: SenderDependencies,
): OperationSenders => ({
  ...createChatSenders(dependencies),
  ...createFavoriteSender(dependencies),
  ...createListingSenders(dependencies),
  ...createListingStatusSender(dependencies),
});
