import { getMonth } from '../../../src/domain/charity/months';
import { charityRoundSchema } from '../../../src/domain/models/charity';
import { parseDocuments } from '../../../src/domain/models/storedDocument';
import type { ServerContext } from '../serverContext';
import { writeRound } from './writeRound';

/** Rewrites the round of `month`. A missing round takes the causes of the latest one before it. */
const refreshRound = (context: ServerContext, month: string): Promise<void> =>
  context.db.runTransaction(async transaction => {
    const { docs } = await transaction.get(
      context.db
        .collection('charityRounds')
        .where('month', '<=', month)
        .orderBy('month', 'desc')
        .limit(1),
    );
    const [latestRound] = parseDocuments(charityRoundSchema, docs);
    if (latestRound) {
      await writeRound(context, transaction, {
        month,
        causes: latestRound.causes,
        amountCents:
          latestRound.month === month ? latestRound.amountCents : null,
      });
    }
  });

/** Closes the rounds of past months and opens the current one. Safe to run twice or late. */
export const advanceRounds = async (context: ServerContext): Promise<void> => {
  const currentMonth = getMonth(context.getNow());
  const unclosedRounds = await context.db
    .collection('charityRounds')
    .where('state', '!=', 'closed')
    .get();
  const endedMonths = unclosedRounds.docs
    .map(({ id }) => id)
    .filter(month => month < currentMonth);
  for (const month of [...endedMonths, currentMonth]) {
    await refreshRound(context, month);
  }
};
