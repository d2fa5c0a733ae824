import type { ThreadRow } from './buildThread';

export type QuickReply =
  | 'askAvailable'
  | 'askViewing'
  | 'askMeeting'
  | 'askTime'
  | 'confirmAvailable'
  | 'confirmReserved'
  | 'thank';

interface ReplyContext {
  isBuyer: boolean;
  isReserved: boolean;
  /** Newest first. */
  rows: Pick<ThreadRow, 'delivery'>[];
}

/** Offers none after the member's own message, so a double tap cannot send a reply twice. */
export const selectQuickReplies = ({
  isBuyer,
  isReserved,
  rows,
}: ReplyContext): QuickReply[] => {
  const [newestRow] = rows;
  if (!newestRow) {
    return ['askAvailable', 'askViewing'];
  }
  if (newestRow.delivery !== null) {
    return [];
  }
  if (isBuyer) {
    return ['thank', 'askViewing', 'askMeeting'];
  }
  const hasReplied = rows.some(row => row.delivery !== null);
  if (hasReplied) {
    return ['thank', 'askTime', 'askMeeting'];
  }
  return [isReserved ? 'confirmReserved' : 'confirmAvailable', 'askTime'];
};
