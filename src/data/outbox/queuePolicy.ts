import type { Operation } from '../../domain/outbox/Outbox';

/** Operations with the same key are sent one at a time, in order. */
export const getQueueKey = (operation: Operation): string => {
  switch (operation.kind) {
    case 'publishListing':
    case 'editListing':
    case 'changeListingStatus':
      return `listing/${operation.listingId}`;
    case 'changeFavorites':
      return 'favorites';
    case 'sendMessage':
      return `messages/${operation.conversationId}`;
    case 'markConversationRead':
      return `reads/${operation.conversationId}`;
  }
};

/** After a failure, such an operation blocks its queue until the user retries or discards it. */
export const hasTypedInput = ({ kind }: Operation): boolean =>
  kind === 'publishListing' || kind === 'editListing' || kind === 'sendMessage';
