import {
  FieldValue,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';

import { getMonth } from '../../../src/domain/charity/months';
import { buildVoteId } from '../../../src/domain/models/charity';
import type { ServerContext } from '../serverContext';

const processDocuments = async (
  query: Query,
  processDocument: (snapshot: QueryDocumentSnapshot) => Promise<unknown>,
): Promise<void> => {
  await Promise.all((await query.get()).docs.map(processDocument));
};

/**
 * The emptied document stays. The rules take a conversation's seller from it, so
 * whoever created a listing under a freed id could read that listing's messages.
 */
const eraseListing = async (
  { db }: ServerContext,
  listing: QueryDocumentSnapshot,
): Promise<void> => {
  await listing.ref.update({
    status: 'deleted',
    title: '',
    description: '',
    photoIds: [],
    town: '',
    lat: 0,
    lng: 0,
    search: FieldValue.delete(),
    hiddenReason: FieldValue.delete(),
    updatedAt: FieldValue.serverTimestamp(),
  });
  await processDocuments(
    db.collection('photos').where('listingId', '==', listing.id),
    photo => photo.ref.delete(),
  );
};

const anonymizeConversation = (
  { db, getNow }: ServerContext,
  { ref }: QueryDocumentSnapshot,
  userId: string,
): Promise<void> =>
  db.runTransaction(async transaction => {
    const conversation = await transaction.get(ref);
    if (!conversation.exists) {
      return;
    }
    transaction.update(ref, {
      ...(conversation.get('sellerId') === userId
        ? { sellerName: null, coverPhotoId: null }
        : { buyerName: null }),
      ...(conversation.get('lastMessage.senderId') === userId && {
        'lastMessage.hasPhoto': false,
      }),
      closedAt: conversation.get('closedAt') ?? new Date(getNow()),
    });
    transaction.delete(ref.collection('reads').doc(userId));
  });

/** Removes what Firestore holds about a member, except the text of messages. Idempotent. */
export const eraseMemberData = async (
  context: ServerContext,
  userId: string,
): Promise<void> => {
  const { db, getNow } = context;
  await processDocuments(
    db.collection('listings').where('sellerId', '==', userId),
    listing => eraseListing(context, listing),
  );
  // A group query also finds a first message whose conversation does not exist yet.
  await processDocuments(
    db
      .collectionGroup('messages')
      .where('senderId', '==', userId)
      .select('photo'),
    async message => {
      if (message.get('photo') !== null) {
        await message.ref.update({ photo: null });
      }
    },
  );
  await processDocuments(
    db
      .collection('conversations')
      .where('participantIds', 'array-contains', userId),
    conversation => anonymizeConversation(context, conversation, userId),
  );
  await processDocuments(
    db.collection('reports').where('reporterId', '==', userId),
    report => report.ref.update({ note: '' }),
  );
  await db.recursiveDelete(db.collection(`users/${userId}/devices`));
  await db.recursiveDelete(db.collection(`users/${userId}/blocks`));
  await db.doc(`favorites/${userId}`).delete();
  await db.doc(`votes/${buildVoteId(getMonth(getNow()), userId)}`).delete();
};
