import { z } from 'zod';

import { localPhotoSchema } from '../models/photo';

export const sendMessageSchema = z.object({
  kind: z.literal('sendMessage'),
  conversationId: z.string(),
  messageId: z.string(),
  text: z.string(),
  photo: localPhotoSchema.nullable(),
});

export const markConversationReadSchema = z.object({
  kind: z.literal('markConversationRead'),
  conversationId: z.string(),
  readAt: z.number(),
});
