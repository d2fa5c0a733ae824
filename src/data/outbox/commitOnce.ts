import {
  type DocumentReference,
  type DocumentSnapshot,
  runTransaction,
} from 'firebase/firestore';

import { getFailure } from '../../domain/models/errors';
import { throwDomainError } from '../firebase/firebaseErrors';

/** `getDocFromServer` uses the listener stream, which can still report a just-written document as missing. */
const readLatestDocument = (
  reference: DocumentReference,
): Promise<DocumentSnapshot> =>
  runTransaction(reference.firestore, transaction =>
    transaction.get(reference),
  ).catch(throwDomainError);

/**
 * The rules refuse a replay of a write whose acknowledgement was lost, so a
 * refusal counts as delivery when `isAlreadyStored` accepts the document at `reference`.
 */
export const commitOnce = async (
  write: Promise<void>,
  reference: DocumentReference,
  isAlreadyStored: (snapshot: DocumentSnapshot) => boolean,
): Promise<void> => {
  try {
    await write.catch(throwDomainError);
  } catch (error) {
    const isReplay =
      getFailure(error).code === 'permissionDenied' &&
      isAlreadyStored(await readLatestDocument(reference));
    if (!isReplay) {
      throw error;
    }
  }
};
