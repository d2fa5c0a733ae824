import { deleteField, doc, FieldPath, setDoc } from 'firebase/firestore';

import type { OperationSenders } from '../../domain/outbox/Outbox';
import { throwDomainError } from '../firebase/firebaseErrors';
import type { SenderDependencies } from './senderDependencies';

export const createFavoriteSender = ({
  db,
}: SenderDependencies): OperationSenders<'changeFavorites'> => ({
  // Writes only the named entries, so changes from the member's other devices are kept.
  changeFavorites: (userId, { added, removedIds }) => {
    const items = {
      ...Object.fromEntries(removedIds.map(id => [id, deleteField()])),
      ...added,
    };
    const mergeFields = Object.keys(items).map(
      listingId => new FieldPath('items', listingId),
    );
    return setDoc(
      doc(db, 'favorites', userId),
      { items },
      { mergeFields },
    ).catch(throwDomainError);
  },
});
