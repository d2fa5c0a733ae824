import { advanceRounds } from '../../../functions/src/charity/advanceRounds';
import {
  buildCauses,
  createServerAt,
  readRound,
  storeRound,
  storeVote,
} from './charityFixtures';

const FEBRUARY_START = '2027-01-31T23:00:00Z';

const readStates = async db =>
  Object.fromEntries(
    (await db.collection('charityRounds').get()).docs.map(round => [
      round.id,
      round.get('state'),
    ]),
  );

it.each([
  ['2027-01-31T22:59:59Z', { '2027-01': 'voting', '2027-02': 'upcoming' }],
  [FEBRUARY_START, { '2027-01': 'closed', '2027-02': 'voting' }],
  [
    '2027-03-20T10:00:00Z',
    { '2027-01': 'closed', '2027-02': 'closed', '2027-03': 'voting' },
  ],
])('at %s sets the states %j', async (time, expectedStates) => {
  const server = createServerAt(time);
  await storeRound(server.db, '2027-01');
  await storeRound(server.db, '2027-02', { state: 'upcoming' });
  await advanceRounds(server);
  expect(await readStates(server.db)).toEqual(expectedStates);
});

describe('at the start of a month', () => {
  let server;

  beforeEach(async () => {
    server = createServerAt(FEBRUARY_START);
    await storeRound(server.db, '2027-01', { amountCents: 5000 });
    await storeVote(server.db, '2027-01', 'jana', 'pets');
  });

  it('closes the last round with its final count and its amount', async () => {
    await advanceRounds(server);
    expect(await readRound(server.db, '2027-01')).toMatchObject({
      totals: { trees: 0, meals: 0, pets: 1 },
      amountCents: 5000,
    });
  });

  it('opens a prepared round with its own causes', async () => {
    const causes = buildCauses('books', 'beds');
    await storeRound(server.db, '2027-02', { state: 'upcoming', causes });
    await advanceRounds(server);
    expect((await readRound(server.db, '2027-02')).causes).toEqual(causes);
  });

  it('opens an unprepared round with the last causes and no votes', async () => {
    await advanceRounds(server);
    expect(await readRound(server.db, '2027-02')).toMatchObject({
      causes: buildCauses('trees', 'meals', 'pets'),
      totals: { trees: 0, meals: 0, pets: 0 },
      amountCents: null,
    });
  });

  it('keeps the votes of the new round on a second run', async () => {
    await advanceRounds(server);
    await storeVote(server.db, '2027-02', 'jana', 'trees');
    await advanceRounds(server);
    expect((await readRound(server.db, '2027-02')).totals.trees).toBe(1);
  });
});

it('creates no round before a moderator has entered the first causes', async () => {
  const server = createServerAt(FEBRUARY_START);
  await advanceRounds(server);
  expect(await readStates(server.db)).toEqual({});
});
