import {
  doc,
  type Firestore,
  getDocFromServer,
  serverTimestamp,
  setDoc,
  Timestamp,
} from 'firebase/firestore';

import { DomainError, getFailure } from '../../domain/models/errors';
import { buildPhotoId, parseConversationId } from '../../domain/models/ids';
import { parseDocument } from '../../domain/models/storedDocument';
import { userSchema } from '../../domain/models/user';
import type { OperationSenders } from '../../domain/outbox/Outbox';
import { uploadPhoto } from '../../domain/photos/uploadPhoto';
import { throwDomainError } from '../firebase/firebaseErrors';
import { commitOnce } from './commitOnce';
import type { SenderDependencies } from './senderDependencies';

/** The rules give no reason for a refusal, so this checks whether a pause caused it. */
const throwIfPaused = async (
  db: Firestore,
  userId: string,
  conversationId: string,
): Promise<void> => {
  const [user, conversation] = await Promise.all([
    getDocFromServer(doc(db, 'users', userId)),
    getDocFromServer(doc(db, 'conversations', conversationId)),
  ]).catch(throwDomainError);
  const pausedUntil = parseDocument(userSchema, user)?.conversationsPausedUntil;
  if (!conversation.exists() && pausedUntil && pausedUntil > Date.now()) {
    throw new DomainError(
      'rateLimited',
      `New conversations are paused until ${pausedUntil}`,
      pausedUntil,
    );
  }
};

export const createChatSenders = ({
  db,
  ...uploadPorts
}: SenderDependencies): OperationSenders<
  'sendMessage' | 'markConversationRead'
> => ({
  sendMessage: async (userId, { conversationId, messageId, text, photo }) => {
    if (photo) {
      await uploadPhoto(uploadPorts, {
        ownerId: userId,
        listingId: parseConversationId(conversationId).listingId,
        localId: photo.localId,
      });
    }
    const reference = doc(
      db,
      'conversations',
      conversationId,
      'messages',
      messageId,
    );
    const fields = {
      senderId: userId,
      text,
      photo: photo && {
        id: buildPhotoId(userId, photo.localId),
        width: photo.width,
        height: photo.height,
      },
      sentAt: serverTimestamp(),
    };
    try {
      await commitOnce(
        setDoc(reference, fields),
        reference,
        stored => stored.get('senderId') === userId,
      );
    } catch (error) {
      if (getFailure(error).code === 'permissionDenied') {
        await throwIfPaused(db, userId, conversationId);
      }
      throw error;
    }
  },

  markConversationRead: (userId, { conversationId, readAt }) => {
    const reference = doc(db, 'conversations', conversationId, 'reads', userId);
    return commitOnce(
      setDoc(reference, { readAt: Timestamp.fromMillis(readAt) }),
      reference,
      // Another device of the member may have stored a later marker.
      stored => stored.get('readAt')?.toMillis() >= readAt,
    );
  },
});
