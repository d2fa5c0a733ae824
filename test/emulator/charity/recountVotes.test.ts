import { recountVotes } from '../../../functions/src/charity/countVotes';
import { createIsolatedServer } from '../support/isolatedServer';
import { readRound, storeRound, storeVote } from './charityFixtures';

const MONTH = '2027-01';

let db;

beforeEach(async () => {
  ({ db } = createIsolatedServer());
  await storeRound(db, MONTH);
});

const castVote = async (userId, causeId) => {
  await storeVote(db, MONTH, userId, causeId);
  await recountVotes(db, MONTH);
};

const readTotals = async () => (await readRound(db, MONTH)).totals;

it('counts a changed vote once, for the new cause', async () => {
  await castVote('jana', 'trees');
  await castVote('jana', 'meals');
  expect(await readTotals()).toEqual({ trees: 0, meals: 1, pets: 0 });
});

it('gives the same totals for a repeated event', async () => {
  await castVote('jana', 'trees');
  await recountVotes(db, MONTH);
  expect(await readTotals()).toEqual({ trees: 1, meals: 0, pets: 0 });
});

it('ignores the votes of another round', async () => {
  await storeVote(db, '2026-12', 'peter', 'trees');
  await castVote('jana', 'trees');
  expect(await readTotals()).toEqual({ trees: 1, meals: 0, pets: 0 });
});

it('leaves the totals of a closed round alone', async () => {
  const totals = { trees: 7, meals: 0, pets: 0 };
  await storeRound(db, MONTH, { state: 'closed', totals });
  await recountVotes(db, MONTH);
  expect(await readTotals()).toEqual(totals);
});

it('is exact after 50 members vote and change their votes at once', async () => {
  await Promise.all(
    Array.from({ length: 50 }, async (_, index) => {
      await castVote(`member${index}`, 'trees');
      await castVote(`member${index}`, index < 30 ? 'meals' : 'pets');
    }),
  );
  expect(await readTotals()).toEqual({ trees: 0, meals: 30, pets: 20 });
});
