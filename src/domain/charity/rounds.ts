import type { Cause, CharityRound } from '../models/charity';
import { getMonth, shiftMonth } from './months';

const EDITABLE_MONTH_COUNT = 12;

/** Voting ends at `closesAt`, even when the schedule that stores `closed` runs late. */
export const getRoundState = (
  round: CharityRound,
  now: number,
): CharityRound['state'] => (round.closesAt <= now ? 'closed' : round.state);

export const getVoteCount = (round: CharityRound, causeId: string): number =>
  round.totals[causeId] ?? 0;

export const sumVotes = (round: CharityRound): number =>
  Object.values(round.totals).reduce((sum, voteCount) => sum + voteCount, 0);

/** Returns several causes after a tie, and none when nobody voted. */
export const findWinningCauses = (round: CharityRound): Cause[] => {
  const maxVoteCount = Math.max(1, ...Object.values(round.totals));
  return round.causes.filter(
    ({ id }) => getVoteCount(round, id) === maxVoteCount,
  );
};

/** The months whose causes a moderator may set, from the current one on. */
export const listEditableMonths = (now: number): string[] => {
  const currentMonth = getMonth(now);
  return Array.from({ length: EDITABLE_MONTH_COUNT }, (_, monthOffset) =>
    shiftMonth(currentMonth, monthOffset),
  );
};

export const findMonthWithoutRound = (
  rounds: CharityRound[],
  now: number,
): string | undefined =>
  listEditableMonths(now).find(month =>
    rounds.every(round => round.month !== month),
  );
