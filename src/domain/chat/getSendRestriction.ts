import {
  type Conversation,
  CONVERSATION_RETENTION_MS,
} from '../models/conversation';

export type SendRestriction =
  | { kind: 'deletedUser' | 'unavailable' | 'blocked' }
  | { kind: 'closed'; readableUntil: number }
  | { kind: 'paused'; retryAt: number };

interface ThreadState {
  /** Null when it does not exist yet; undefined while that is unknown. */
  conversation: Conversation | null | undefined;
  isPartnerDeleted: boolean;
  isPartnerBlocked: boolean;
  isListingUnavailable: boolean;
  /** Null unless the member's pause on new conversations is in effect. */
  pausedUntil: number | null;
}

/** Returns why the rules would refuse a message, the most permanent cause first. */
export const getSendRestriction = ({
  conversation,
  isPartnerDeleted,
  isPartnerBlocked,
  isListingUnavailable,
  pausedUntil,
}: ThreadState): SendRestriction | null => {
  if (isPartnerDeleted) {
    return { kind: 'deletedUser' };
  }
  if (conversation?.closedAt) {
    return {
      kind: 'closed',
      readableUntil: conversation.closedAt + CONVERSATION_RETENTION_MS,
    };
  }
  if (isListingUnavailable) {
    return { kind: 'unavailable' };
  }
  if (isPartnerBlocked) {
    return { kind: 'blocked' };
  }
  if (conversation === null && pausedUntil !== null) {
    return { kind: 'paused', retryAt: pausedUntil };
  }
  return null;
};
