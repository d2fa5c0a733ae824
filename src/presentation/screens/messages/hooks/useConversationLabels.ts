import {
  type Conversation,
  getParties,
} from '../../../../domain/models/conversation';
import { parseConversationId } from '../../../../domain/models/ids';
import { useListing } from '../../../hooks/useListing';
import { useUser } from '../../../hooks/useUser';

interface ConversationLabels {
  listingTitle: string;
  coverPhotoId: string | null;
  /** Null for a deleted account. */
  partnerName: string | null;
}

/** Reads the listing and the seller only for a conversation that the server has not created yet. */
export const useConversationLabels = (
  conversationId: string,
  conversation: Conversation | null,
  userId: string,
): ConversationLabels => {
  const { listing } = useListing(
    conversation ? null : parseConversationId(conversationId).listingId,
  );
  const { data: seller } = useUser(listing?.sellerId ?? null);
  if (conversation) {
    return {
      listingTitle: conversation.listingTitle,
      coverPhotoId: conversation.coverPhotoId,
      partnerName: getParties(conversation, userId).partner.name,
    };
  }
  return {
    listingTitle: listing?.title ?? '',
    coverPhotoId: listing?.photoIds[0] ?? null,
    partnerName: seller ? seller.displayName : '',
  };
};
