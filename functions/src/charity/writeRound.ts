import type { Transaction } from 'firebase-admin/firestore';

import { getMonth, getMonthEnd } from '../../../src/domain/charity/months';
import type { CharityRound } from '../../../src/domain/models/charity';
import type { ServerContext } from '../serverContext';
import { countVotes } from './countVotes';

const getScheduledState = (
  month: string,
  now: number,
): CharityRound['state'] => {
  const currentMonth = getMonth(now);
  if (month === currentMonth) {
    return 'voting';
  }
  return month < currentMonth ? 'closed' : 'upcoming';
};

/** Stores a round with the `state` that the calendar gives it and with recounted `totals`. */
export const writeRound = async (
  { db, getNow }: ServerContext,
  transaction: Transaction,
  {
    month,
    causes,
    amountCents,
  }: Pick<CharityRound, 'month' | 'causes' | 'amountCents'>,
): Promise<void> => {
  const totals = await countVotes(db, transaction, { month, causes });
  transaction.set(db.doc(`charityRounds/${month}`), {
    month,
    causes,
    amountCents,
    totals,
    state: getScheduledState(month, getNow()),
    closesAt: new Date(getMonthEnd(month)),
  });
};
