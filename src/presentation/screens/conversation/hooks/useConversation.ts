import {
  getSendRestriction,
  type SendRestriction,
} from '../../../../domain/chat/getSendRestriction';
import {
  type Conversation,
  getParties,
} from '../../../../domain/models/conversation';
import { getFailure } from '../../../../domain/models/errors';
import { parseConversationId } from '../../../../domain/models/ids';
import {
  isPublicStatus,
  type Listing,
} from '../../../../domain/models/listing';
import { useServices } from '../../../context/ServicesContext';
import { useListing } from '../../../hooks/useListing';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { usePausedUntil } from '../../../hooks/usePausedUntil';
import { useUser } from '../../../hooks/useUser';
import { queryClient } from '../../../store/queryCache';
import { type BlockState, useBlock } from './useBlock';

export interface ConversationState {
  /** Null before its first message; undefined while that is unknown. */
  conversation: Conversation | null | undefined;
  /** Null while it loads, and when this member may no longer read it. */
  listing: Listing | null;
  isListingUnavailable: boolean;
  /** Empty while it loads; null for a deleted account. */
  partnerName: string | null;
  block: BlockState;
  restriction: SendRestriction | null;
  /** The member can neither read nor start this conversation. */
  isMissing: boolean;
}

/** Lets the thread show its header at once, offline too. */
export const cacheConversation = (
  userId: string,
  conversation: Conversation,
): void => {
  queryClient.setQueryData(
    ['conversation', userId, conversation.id],
    conversation,
  );
};

export const useConversation = (
  conversationId: string,
  userId: string,
): ConversationState => {
  const { chat } = useServices().repositories;
  const { listingId, buyerId } = parseConversationId(conversationId);
  const { data: conversation, error } = useLiveQuery<Conversation | null>(
    ['conversation', userId, conversationId],
    observer => chat.watchConversation(conversationId, observer),
  );
  const { listing, isUnavailable } = useListing(listingId);

  const isBuyer = userId === buyerId;
  const sellerId = conversation?.sellerId ?? listing?.sellerId ?? null;
  const partnerId = isBuyer ? sellerId : buyerId;
  const { data: partner } = useUser(conversation ? null : partnerId);
  const getPartnerName = (): string | null => {
    if (conversation) {
      return getParties(conversation, userId).partner.name;
    }
    return partner ? partner.displayName : '';
  };
  const partnerName = getPartnerName();
  const block = useBlock(userId, partnerId);
  const pausedUntil = usePausedUntil('conversationsPausedUntil');

  return {
    conversation,
    listing: isUnavailable ? null : listing,
    isListingUnavailable: isUnavailable,
    partnerName,
    block,
    restriction: getSendRestriction({
      conversation,
      isPartnerDeleted: partnerName === null,
      isPartnerBlocked: block.isBlocked === true,
      isListingUnavailable:
        isUnavailable || (listing !== null && !isPublicStatus(listing.status)),
      pausedUntil,
    }),
    isMissing:
      getFailure(error).code === 'permissionDenied' ||
      partnerId === userId ||
      (conversation === null && !isBuyer),
  };
};
