import type { OperationSenders } from '../../domain/outbox/Outbox';
import type { SenderDependencies } from './senderDependencies';

export const createFavoriteSender = (
  _dependencies: SenderDependencies,
): OperationSenders<'changeFavorites'> => ({
  changeFavorites: () => Promise.reject(new Error('No sender is registered')),
});
