import { Timestamp } from 'firebase-admin/firestore';

import {
  saveCharityCauses,
  setCharityAmount,
} from '../../../functions/src/charity/editRound';
import {
  buildCauses,
  createServerAt,
  readRound,
  storeRound,
  storeVote,
} from './charityFixtures';

let server;

beforeEach(() => {
  server = createServerAt('2027-01-15T12:00:00Z');
});

describe('saveCharityCauses', () => {
  const causes = buildCauses('trees', 'books');

  it.each([
    ['2027-01', 'voting', '2027-01-31T23:00:00Z'],
    ['2027-06', 'upcoming', '2027-06-30T22:00:00Z'],
  ])('creates the round of %s as %s', async (month, state, closingTime) => {
    await saveCharityCauses(server, { month, causes });
    expect(await readRound(server.db, month)).toEqual({
      month,
      causes,
      state,
      closesAt: Timestamp.fromDate(new Date(closingTime)),
      amountCents: null,
      totals: { trees: 0, books: 0 },
    });
  });

  it('keeps the votes of the remaining causes', async () => {
    await storeRound(server.db, '2027-01');
    await storeVote(server.db, '2027-01', 'jana', 'trees');
    await saveCharityCauses(server, { month: '2027-01', causes });
    expect((await readRound(server.db, '2027-01')).totals).toEqual({
      trees: 1,
      books: 0,
    });
  });

  it('refuses to remove a cause whose vote is not in `totals` yet', async () => {
    await storeRound(server.db, '2027-01');
    await storeVote(server.db, '2027-01', 'jana', 'pets');
    await expect(
      saveCharityCauses(server, { month: '2027-01', causes }),
    ).rejects.toMatchObject({ code: 'conflict' });
  });

  it.each(['2026-12', '2028-01'])('refuses the month %s', async month => {
    await expect(
      saveCharityCauses(server, { month, causes }),
    ).rejects.toMatchObject({ code: 'conflict' });
  });
});

describe('setCharityAmount', () => {
  it.each([124_050, 0, null])(
    'stores %s for a closed round',
    async amountCents => {
      await storeRound(server.db, '2026-12', {
        state: 'closed',
        amountCents: 1,
      });
      await setCharityAmount(server, { month: '2026-12', amountCents });
      expect((await readRound(server.db, '2026-12')).amountCents).toBe(
        amountCents,
      );
    },
  );

  it('refuses a round that is still open', async () => {
    await storeRound(server.db, '2027-01');
    await expect(
      setCharityAmount(server, { month: '2027-01', amountCents: 100 }),
    ).rejects.toMatchObject({ code: 'conflict' });
  });
});
