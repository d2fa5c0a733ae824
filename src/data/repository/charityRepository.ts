import {
  collection,
  doc,
  type DocumentReference,
  type Firestore,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
} from 'firebase/firestore';

import {
  buildVoteId,
  charityRoundSchema,
  voteSchema,
} from '../../domain/models/charity';
import type { CharityRepository } from '../../domain/repository/CharityRepository';
import { throwDomainError } from '../firebase/firebaseErrors';
import { watchDocument, watchQuery } from '../firebase/watchSnapshots';

export const createCharityRepository = (db: Firestore): CharityRepository => {
  const getVoteReference = (
    roundId: string,
    userId: string,
  ): DocumentReference => doc(db, 'votes', buildVoteId(roundId, userId));

  return {
    watchRounds: observer =>
      watchQuery(
        query(collection(db, 'charityRounds'), orderBy('month', 'desc')),
        charityRoundSchema,
        observer,
      ),
    watchVote: (roundId, userId, observer) =>
      watchDocument(getVoteReference(roundId, userId), voteSchema, observer),
    // Offline, `setDoc` would wait in a queue that dies with the process. A transaction fails.
    castVote: vote =>
      runTransaction(db, async transaction => {
        transaction.set(getVoteReference(vote.roundId, vote.userId), {
          ...vote,
          updatedAt: serverTimestamp(),
        });
      }).catch(throwDomainError),
  };
};
