import { z } from 'zod';

import { photoSchema } from './photo';
import { timeSchema } from './time';

/** How long a conversation stays readable after its `closedAt`. */
export const CONVERSATION_RETENTION_MS = 90 * 24 * 60 * 60 * 1000;

export const messageSchema = z.object({
  id: z.string(),
  senderId: z.string(),
  text: z.string(),
  /** Also null once the sender has deleted the account. */
  photo: photoSchema.nullable(),
  sentAt: timeSchema,
});
export type Message = z.infer<typeof messageSchema>;

export const readMarkerSchema = z.object({
  /** The reader's user id. */
  id: z.string(),
  readAt: timeSchema,
});
export type ReadMarker = z.infer<typeof readMarkerSchema>;

/** The server derives every field from the messages, the read markers, the listing and the users. */
export const conversationSchema = z.object({
  id: z.string(),
  listingId: z.string(),
  buyerId: z.string(),
  sellerId: z.string(),
  /** A name is null once its account is deleted. */
  buyerName: z.string().nullable(),
  sellerName: z.string().nullable(),
  listingTitle: z.string(),
  coverPhotoId: z.string().nullable(),
  lastMessage: messageSchema
    .pick({ id: true, senderId: true, text: true })
    .extend({ hasPhoto: z.boolean() }),
  lastMessageAt: timeSchema,
  unreadBuyer: z.number(),
  unreadSeller: z.number(),
  createdAt: timeSchema,
  closedAt: timeSchema.nullable(),
});
export type Conversation = z.infer<typeof conversationSchema>;

export interface Party {
  id: string;
  name: string | null;
  unreadCount: number;
}

/** Returns the two parties from the viewpoint of `userId`. */
export const getParties = (
  conversation: Conversation,
  userId: string,
): { self: Party; partner: Party } => {
  const buyer = {
    id: conversation.buyerId,
    name: conversation.buyerName,
    unreadCount: conversation.unreadBuyer,
  };
  const seller = {
    id: conversation.sellerId,
    name: conversation.sellerName,
    unreadCount: conversation.unreadSeller,
  };
  return userId === buyer.id
    ? { self: buyer, partner: seller }
    : { self: seller, partner: buyer };
};
