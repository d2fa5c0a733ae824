export const useActiveConversation = (_conversationId: string): void => {};
