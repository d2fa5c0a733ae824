import { doc, serverTimestamp, updateDoc } from 'firebase/firestore';

import type { OperationSenders } from '../../domain/outbox/Outbox';
import { commitOnce } from './commitOnce';
import type { SenderDependencies } from './senderDependencies';

export const createListingStatusSender = ({
  db,
}: SenderDependencies): OperationSenders<'changeListingStatus'> => ({
  changeListingStatus: (_userId, { listingId, status }) => {
    const reference = doc(db, 'listings', listingId);
    return commitOnce(
      updateDoc(reference, { status, updatedAt: serverTimestamp() }),
      reference,
      stored => stored.get('status') === status,
    );
  },
});
