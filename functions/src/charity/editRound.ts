import {
  getRoundState,
  listEditableMonths,
} from '../../../src/domain/charity/rounds';
import type { SaveCharityCausesRequest } from '../../../src/domain/models/callables/saveCharityCauses';
import type { SetCharityAmountRequest } from '../../../src/domain/models/callables/setCharityAmount';
import { charityRoundSchema } from '../../../src/domain/models/charity';
import { DomainError } from '../../../src/domain/models/errors';
import { parseDocument } from '../../../src/domain/models/storedDocument';
import type { ServerContext } from '../serverContext';
import { countVotes } from './countVotes';
import { writeRound } from './writeRound';

export const saveCharityCauses = (
  context: ServerContext,
  { month, causes }: SaveCharityCausesRequest,
): Promise<void> => {
  const { db, getNow } = context;
  return db.runTransaction(async transaction => {
    const round = parseDocument(
      charityRoundSchema,
      await transaction.get(db.doc(`charityRounds/${month}`)),
    );
    if (!listEditableMonths(getNow()).includes(month)) {
      throw new DomainError('conflict', `month ${month} is not editable`);
    }
    const removedCauses = (round?.causes ?? []).filter(storedCause =>
      causes.every(({ id }) => id !== storedCause.id),
    );
    const removedTotals = await countVotes(db, transaction, {
      month,
      causes: removedCauses,
    });
    if (Object.values(removedTotals).some(voteCount => voteCount > 0)) {
      throw new DomainError(
        'conflict',
        `Removed causes have votes: ${JSON.stringify(removedTotals)}`,
      );
    }
    await writeRound(context, transaction, {
      month,
      causes,
      amountCents: null,
    });
  });
};

export const setCharityAmount = async (
  { db, getNow }: ServerContext,
  { month, amountCents }: SetCharityAmountRequest,
): Promise<void> => {
  const roundRef = db.doc(`charityRounds/${month}`);
  const round = parseDocument(charityRoundSchema, await roundRef.get());
  if (!round) {
    throw new DomainError('notFound', `Round ${month} does not exist`);
  }
  if (getRoundState(round, getNow()) !== 'closed') {
    throw new DomainError(
      'conflict',
      `Round ${month} has state ${round.state}`,
    );
  }
  await roundRef.update({ amountCents });
};
