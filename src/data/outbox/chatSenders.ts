import type { OperationSenders } from '../../domain/outbox/Outbox';
import type { SenderDependencies } from './senderDependencies';

export const createChatSenders = (
  _dependencies: SenderDependencies,
): OperationSenders<'sendMessage' | 'markConversationRead'> => ({
  sendMessage: () => Promise.reject(new Error('No sender is registered')),
  markConversationRead: () =>
    Promise.reject(new Error('No sender is registered')),
});
