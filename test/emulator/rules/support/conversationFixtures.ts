import { buildOwnerListing } from './listingFixtures';

/** The owner is the seller and the other party is the buyer. */
export const PARTIES = ['owner', 'otherParty'];
export const CONVERSATION_PATH = 'conversations/bike_otherParty';
/** Its listing exists, but the conversation document does not. */
export const NEW_CONVERSATION_PATH = 'conversations/sofa_otherParty';

export const CONVERSATION_DOCUMENTS = {
  'listings/bike': buildOwnerListing(),
  'listings/sofa': buildOwnerListing(),
  [CONVERSATION_PATH]: {
    listingId: 'bike',
    buyerId: 'otherParty',
    sellerId: 'owner',
    participantIds: PARTIES,
    unreadBuyer: 0,
    unreadSeller: 1,
    unreadUserIds: ['owner'],
    lastMessageAt: new Date(),
    closedAt: null,
  },
};
