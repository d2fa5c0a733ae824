const ID_ALPHABET =
  'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';
const ID_LENGTH = 20;

/** User, listing and message ids. They have no underscore, which joins composite ids. */
export const ID_PATTERN = /^[A-Za-z0-9]{1,128}$/;

export const createId = (): string =>
  Array.from({ length: ID_LENGTH }, () =>
    ID_ALPHABET.charAt(Math.floor(Math.random() * ID_ALPHABET.length)),
  ).join('');

/** The owner prefix lets the security rules check ownership by pattern. */
export const buildPhotoId = (ownerId: string, localId: string): string =>
  `${ownerId}_${localId}`;

export const buildConversationId = (
  listingId: string,
  buyerId: string,
): string => `${listingId}_${buyerId}`;

export const parseConversationId = (
  conversationId: string,
): { listingId: string; buyerId: string } => {
  const [listingId = '', buyerId = ''] = conversationId.split('_');
  return { listingId, buyerId };
};
