import { warn as logWarning } from 'firebase-functions/logger';

import type {
  Conversation,
  Message,
} from '../../../src/domain/models/conversation';
import { parseDocuments } from '../../../src/domain/models/storedDocument';
import { buildPushMessage } from '../../../src/domain/notifications/buildPushMessage';
import {
  deviceSchema,
  selectPushTokens,
} from '../../../src/domain/notifications/device';
import type { ServerContext } from '../serverContext';

const MAX_NOTIFIED_DEVICE_COUNT = 10;

export const sendMessagePushes = async (
  { db, pushSender }: ServerContext,
  conversation: Conversation,
  message: Message,
): Promise<void> => {
  const { lastMessage } = conversation;
  // A late event must not replace the notification of the sender's newer message.
  const isSuperseded =
    lastMessage.senderId === message.senderId && lastMessage.id !== message.id;
  const pushMessage = buildPushMessage(conversation, message);
  if (!pushSender || !pushMessage || isSuperseded) {
    return;
  }
  const devices = await db
    .collection(`users/${pushMessage.recipientId}/devices`)
    .orderBy('updatedAt', 'desc')
    .limit(MAX_NOTIFIED_DEVICE_COUNT)
    .get();
  const pushTokens = selectPushTokens(
    parseDocuments(deviceSchema, devices.docs),
    conversation.id,
    message.sentAt,
  );
  // An expired token must not fail the event, whose retry would push to the other devices again.
  await Promise.all(
    pushTokens.map(pushToken =>
      pushSender
        .sendPush(pushToken, pushMessage)
        .catch(error =>
          logWarning(`sendPush failed for message ${message.id}`, error),
        ),
    ),
  );
};
