import {
  findMonthWithoutRound,
  findWinningCauses,
  getRoundState,
} from './rounds';

const NOW = Date.parse('2027-01-15T12:00:00Z');

it.each([
  [NOW + 1, 'voting'],
  [NOW, 'closed'],
])(
  'reads a stored `voting` with closesAt %i as %s',
  (closesAt, expectedState) => {
    expect(getRoundState({ state: 'voting', closesAt }, NOW)).toBe(
      expectedState,
    );
  },
);

it.each([
  ['the cause with most votes', { trees: 2, meals: 3 }, ['meals']],
  ['both causes of a tie', { trees: 2, meals: 2 }, ['trees', 'meals']],
  ['no cause without votes', { trees: 0, meals: 0 }, []],
])('names as the winner %s', (_name, totals, expectedIds) => {
  const round = { causes: [{ id: 'trees' }, { id: 'meals' }], totals };
  expect(findWinningCauses(round).map(({ id }) => id)).toEqual(expectedIds);
});

it.each([
  [[], '2027-01'],
  [['2027-03', '2027-01', '2026-11'], '2027-02'],
])('proposes for the rounds %j the month %s', (months, expectedMonth) => {
  const rounds = months.map(month => ({ month }));
  expect(findMonthWithoutRound(rounds, NOW)).toBe(expectedMonth);
});
