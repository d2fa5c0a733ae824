export const buildMessage = (overrides = {}) => ({
  id: 'message',
  senderId: 'buyer',
  text: 'Dobrý deň',
  photo: null,
  sentAt: 1000,
  ...overrides,
});

export const buildOutgoingMessage = (overrides = {}) => ({
  ...buildMessage({ id: 'outgoing' }),
  conversationId: 'lamp_buyer',
  entryId: 'entry',
  delivery: 'pending',
  failure: null,
  ...overrides,
});

/** Returns a domain Conversation in which the seller has one unread message. */
export const buildConversation = (overrides = {}) => ({
  id: 'lamp_buyer',
  listingId: 'lamp',
  buyerId: 'buyer',
  sellerId: 'seller',
  buyerName: 'Peter',
  sellerName: 'Jana',
  listingTitle: 'Stolná lampa',
  coverPhotoId: null,
  lastMessage: {
    id: 'message',
    senderId: 'buyer',
    text: 'Dobrý deň',
    hasPhoto: false,
  },
  lastMessageAt: 1000,
  unreadBuyer: 0,
  unreadSeller: 1,
  createdAt: 1000,
  closedAt: null,
  ...overrides,
});
