import {
  getMonth,
  getMonthEnd,
  shiftMonth,
} from '../../src/domain/charity/months';
import { buildVoteId } from '../../src/domain/models/charity';
import type { SeedDocument } from './seedDocument';

const CAUSES = {
  animalShelters: {
    name: 'Útulky pre zvieratá',
    description:
      'Krmivo, očkovanie a zateplené koterce pre opustené psy a mačky.',
  },
  childrenInHospitals: {
    name: 'Deti v nemocniciach',
    description: 'Herne a lôžka pre rodičov na detských oddeleniach.',
  },
  treePlanting: {
    name: 'Stromy v mestách',
    description:
      'Výsadba a polievanie stromov na sídliskách a školských dvoroch.',
  },
  mealsForSeniors: {
    name: 'Obedy pre seniorov',
    description: 'Rozvoz teplého jedla starším ľuďom, ktorí žijú sami.',
  },
  schoolSupplies: {
    name: 'Školské pomôcky',
    description: 'Tašky, zošity a doučovanie pre deti z rodín v núdzi.',
  },
  nightShelters: {
    name: 'Nocľahárne',
    description: 'Teplá posteľ, sprcha a polievka pre ľudí bez domova.',
  },
};

type CauseId = keyof typeof CAUSES;

interface Round {
  /** 0 is the current month. */
  monthOffset: number;
  amountCents: number | null;
  ballot: { causeId: CauseId; voterIds: string[] }[];
}

/** Jana and Peter have not voted in the current round. */
const ROUNDS: Round[] = [
  {
    monthOffset: 0,
    amountCents: null,
    ballot: [
      { causeId: 'animalShelters', voterIds: ['zuzana', 'michal'] },
      {
        causeId: 'childrenInHospitals',
        voterIds: ['lucia', 'martin', 'katarina'],
      },
      { causeId: 'treePlanting', voterIds: ['tomas'] },
    ],
  },
  {
    monthOffset: -1,
    amountCents: 124_000,
    ballot: [
      {
        causeId: 'mealsForSeniors',
        voterIds: ['jana', 'peter', 'tomas', 'katarina'],
      },
      { causeId: 'nightShelters', voterIds: ['lucia', 'martin'] },
      { causeId: 'animalShelters', voterIds: ['zuzana', 'michal'] },
    ],
  },
  {
    monthOffset: -2,
    amountCents: 86_500,
    ballot: [
      { causeId: 'treePlanting', voterIds: ['tomas'] },
      { causeId: 'schoolSupplies', voterIds: ['jana', 'lucia', 'zuzana'] },
      { causeId: 'mealsForSeniors', voterIds: ['peter', 'katarina'] },
    ],
  },
];

const buildRoundDocuments = (
  { monthOffset, amountCents, ballot }: Round,
  now: number,
): SeedDocument[] => {
  const month = shiftMonth(getMonth(now), monthOffset);
  const closesAt = getMonthEnd(month);
  const round = {
    month,
    causes: ballot.map(({ causeId }) => ({ id: causeId, ...CAUSES[causeId] })),
    state: closesAt > now ? 'voting' : 'closed',
    closesAt: new Date(closesAt),
    amountCents,
    totals: Object.fromEntries(
      ballot.map(({ causeId, voterIds }) => [causeId, voterIds.length]),
    ),
  };
  const updatedAt = new Date(Math.min(now, closesAt - 1));
  const votes = ballot.flatMap(({ causeId, voterIds }) =>
    voterIds.map(userId => ({
      path: `votes/${buildVoteId(month, userId)}`,
      fields: { roundId: month, userId, causeId, updatedAt },
    })),
  );
  return [{ path: `charityRounds/${month}`, fields: round }, ...votes];
};

export const buildCharityDocuments = (now: number): SeedDocument[] =>
  ROUNDS.flatMap(round => buildRoundDocuments(round, now));
