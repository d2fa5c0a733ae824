import type { Unsubscribe } from './subscription';

export interface PushMessage {
  /** The notification group. */
  conversationId: string;
  messageId: string;
  recipientId: string;
  sentAt: number;
  senderName: string;
  listingTitle: string;
  /** Empty for a message that holds only a photo. */
  text: string;
}

/** Push delivery, supplied by the operator. */
export interface PushChannel {
  /** Resolves to this device's push token. */
  register(): Promise<string>;
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
  onOpen(handler: (conversationId: string) => void): Unsubscribe;
}
