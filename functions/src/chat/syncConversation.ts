import {
  type DocumentReference,
  type DocumentSnapshot,
  type Query,
  Timestamp,
  type Transaction,
} from 'firebase-admin/firestore';

import {
  type Conversation,
  conversationSchema,
  type Party,
} from '../../../src/domain/models/conversation';
import { parseConversationId } from '../../../src/domain/models/ids';
import type { ListingStatus } from '../../../src/domain/models/listing';
import { parseDocument } from '../../../src/domain/models/storedDocument';
import type { ServerContext } from '../serverContext';

const readParty = async (
  transaction: Transaction,
  conversationRef: DocumentReference,
  userId: string,
  partnerId: string,
): Promise<Party> => {
  const [user, readMarker] = await Promise.all([
    transaction.get(conversationRef.firestore.collection('users').doc(userId)),
    transaction.get(conversationRef.collection('reads').doc(userId)),
  ]);
  if (!user.exists || user.get('deleted')) {
    return { id: userId, name: null, unreadCount: 0 };
  }
  const unreadMessages = await transaction.get(
    conversationRef
      .collection('messages')
      .where('senderId', '==', partnerId)
      .where('sentAt', '>', readMarker.get('readAt') ?? Timestamp.fromMillis(0))
      .count(),
  );
  return {
    id: userId,
    name: user.get('displayName'),
    unreadCount: unreadMessages.data().count,
  };
};

const getListingStatus = (listing: DocumentSnapshot): ListingStatus =>
  listing.get('status') ?? 'deleted';

const deriveClosedAt = (
  listing: DocumentSnapshot,
  parties: Party[],
  now: number,
): Timestamp | null => {
  if (['sold', 'deleted'].includes(getListingStatus(listing))) {
    return listing.get('updatedAt') ?? Timestamp.fromMillis(now);
  }
  const hasDeletedParty = parties.some(party => party.name === null);
  return hasDeletedParty ? Timestamp.fromMillis(now) : null;
};

/**
 * Derives the conversation document from the stored data, never from an event,
 * so repeated and reordered events give the same result. Resolves to null for a
 * conversation without messages, such as a purged one.
 */
export const syncConversation = (
  { db, getNow }: ServerContext,
  conversationId: string,
): Promise<Conversation | null> =>
  db.runTransaction(async transaction => {
    const { listingId, buyerId } = parseConversationId(conversationId);
    const conversationRef = db.collection('conversations').doc(conversationId);
    const readFirstMessage = async (
      direction: 'asc' | 'desc',
    ): Promise<DocumentSnapshot | undefined> => {
      const { docs } = await transaction.get(
        conversationRef
          .collection('messages')
          .orderBy('sentAt', direction)
          .limit(1),
      );
      return docs[0];
    };

    const [stored, listing, lastMessage] = await Promise.all([
      transaction.get(conversationRef),
      transaction.get(db.collection('listings').doc(listingId)),
      readFirstMessage('desc'),
    ]);
    const sellerId = stored.get('sellerId') ?? listing.get('sellerId');
    if (!lastMessage || !sellerId) {
      return null;
    }
    const [buyer, seller] = await Promise.all([
      readParty(transaction, conversationRef, buyerId, sellerId),
      readParty(transaction, conversationRef, sellerId, buyerId),
    ]);
    const createdAt =
      stored.get('createdAt') ?? (await readFirstMessage('asc'))?.get('sentAt');

    const fields = {
      listingId,
      buyerId,
      sellerId,
      participantIds: [buyerId, sellerId],
      buyerName: buyer.name,
      sellerName: seller.name,
      // A deleted listing may have lost its title, and its photo files are removed.
      listingTitle: listing.get('title') || stored.get('listingTitle') || '',
      coverPhotoId:
        getListingStatus(listing) === 'deleted'
          ? null
          : listing.get('photoIds')[0],
      lastMessage: {
        id: lastMessage.id,
        senderId: lastMessage.get('senderId'),
        text: lastMessage.get('text'),
        hasPhoto: lastMessage.get('photo') !== null,
      },
      lastMessageAt: lastMessage.get('sentAt'),
      unreadBuyer: buyer.unreadCount,
      unreadSeller: seller.unreadCount,
      unreadUserIds: [buyer, seller]
        .filter(party => party.unreadCount > 0)
        .map(party => party.id),
      createdAt,
      // Deleting a sold listing does not restart the retention period.
      closedAt:
        stored.get('closedAt') ??
        deriveClosedAt(listing, [buyer, seller], getNow()),
    };
    transaction.set(conversationRef, fields);
    return parseDocument(conversationSchema, {
      id: conversationId,
      data: () => fields,
    });
  });

const syncMatchingConversations = async (
  context: ServerContext,
  query: Query,
): Promise<void> => {
  const { docs } = await query.select().get();
  await Promise.all(docs.map(({ id }) => syncConversation(context, id)));
};

export const syncListingConversations = (
  context: ServerContext,
  listingId: string,
): Promise<void> =>
  syncMatchingConversations(
    context,
    context.db.collection('conversations').where('listingId', '==', listingId),
  );

export const syncUserConversations = (
  context: ServerContext,
  userId: string,
): Promise<void> =>
  syncMatchingConversations(
    context,
    context.db
      .collection('conversations')
      .where('participantIds', 'array-contains', userId),
  );
