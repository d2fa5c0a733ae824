import type { Message } from '../models/conversation';
import type { Failure } from '../models/errors';
import { buildPhotoId } from '../models/ids';
import type { OutboxEntry } from '../outbox/Outbox';

export type DeliveryState = 'pending' | 'failed' | 'sent' | 'read';

/** A message as the outbox knows it. Its `sentAt` is from the device's clock. */
export interface OutgoingMessage extends Message {
  conversationId: string;
  entryId: string;
  delivery: DeliveryState;
  failure: Failure | null;
}

export const listOutgoingMessages = (
  entries: OutboxEntry[],
  delivery: 'pending' | 'sent',
): OutgoingMessage[] =>
  entries.flatMap(({ id, userId, createdAt, failure, operation }) => {
    if (operation.kind !== 'sendMessage') {
      return [];
    }
    const { conversationId, messageId, text, photo } = operation;
    return {
      id: messageId,
      senderId: userId,
      text,
      photo: photo && {
        id: buildPhotoId(userId, photo.localId),
        width: photo.width,
        height: photo.height,
      },
      sentAt: createdAt,
      conversationId,
      entryId: id,
      delivery: failure ? 'failed' : delivery,
      failure,
    };
  });
