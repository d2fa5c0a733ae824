import { isDeepStrictEqual } from 'node:util';

import {
  type Firestore,
  GrpcStatus,
  type Transaction,
} from 'firebase-admin/firestore';

import {
  type CharityRound,
  charityRoundSchema,
} from '../../../src/domain/models/charity';
import { parseDocument } from '../../../src/domain/models/storedDocument';
import { ignoreErrorCode } from '../ignoreErrorCode';

export const countVotes = async (
  db: Firestore,
  transaction: Transaction,
  { month, causes }: Pick<CharityRound, 'month' | 'causes'>,
): Promise<CharityRound['totals']> => {
  const votes = db.collection('votes').where('roundId', '==', month);
  const entries = await Promise.all(
    causes.map(async ({ id }) => {
      const result = await transaction.get(
        votes.where('causeId', '==', id).count(),
      );
      return [id, result.data().count];
    }),
  );
  return Object.fromEntries(entries);
};

/**
 * Brings the `totals` of a round in voting up to date.
 *
 * Every vote triggers this for the same document, where read-write transactions
 * would contend and abort. So it writes under a precondition instead: a run that
 * loses stops, and the run that wins counts again until nothing differs.
 */
export const recountVotes = async (
  db: Firestore,
  month: string,
): Promise<void> => {
  const roundRef = db.collection('charityRounds').doc(month);
  const correction = await db.runTransaction(
    async transaction => {
      const snapshot = await transaction.get(roundRef);
      const round = parseDocument(charityRoundSchema, snapshot);
      if (round?.state !== 'voting') {
        return null;
      }
      const totals = await countVotes(db, transaction, round);
      return isDeepStrictEqual(totals, round.totals)
        ? null
        : { totals, lastUpdateTime: snapshot.updateTime };
    },
    { readOnly: true },
  );
  if (!correction) {
    return;
  }
  const { totals, lastUpdateTime } = correction;
  const writeResult = await roundRef
    .update({ totals }, { lastUpdateTime })
    .catch(ignoreErrorCode(GrpcStatus.FAILED_PRECONDITION));
  if (writeResult) {
    await recountVotes(db, month);
  }
};
