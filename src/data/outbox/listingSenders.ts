import type { OperationSenders } from '../../domain/outbox/Outbox';
import type { SenderDependencies } from './senderDependencies';

export const createListingSenders = (
  _dependencies: SenderDependencies,
): OperationSenders<'publishListing' | 'editListing'> => ({
  publishListing: () => Promise.reject(new Error('No sender is registered')),
  editListing: () => Promise.reject(new Error('No sender is registered')),
});
