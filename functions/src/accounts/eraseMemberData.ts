import {
  FieldValue,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';

import { getMonth } from '../../../src/domain/charity/months';
import { buildVoteId } from '../../../src/domain/models/charity';
import { syncUserConversations } from '../chat/syncConversation';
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
    conversation => conversation.ref.collection('reads').doc(userId).delete(),
  );
  // Closes the conversations and drops their copies of the name and the photos.
  await syncUserConversations(context, userId);
  await processDocuments(
    db.collection('reports').where('reporterId', '==', userId),
    report => report.ref.update({ note: '' }),
  );
  await db.recursiveDelete(db.collection(`users/${userId}/devices`));
  await db.recursiveDelete(db.collection(`users/${userId}/blocks`));
  await db.doc(`favorites/${userId}`).delete();
  await db.doc(`votes/${buildVoteId(getMonth(getNow()), userId)}`).delete();
};
