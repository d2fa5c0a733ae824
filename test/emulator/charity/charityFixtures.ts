import { getMonthEnd } from '../../../src/domain/charity/months';
import { createIsolatedServer } from '../support/isolatedServer';

export const buildCauses = (...ids) =>
  ids.map(id => ({ id, name: `Name of ${id}`, description: `About ${id}` }));

export const createServerAt = time =>
  createIsolatedServer({ getNow: () => Date.parse(time) });

export const storeRound = (db, month, overrides = {}) =>
  db.doc(`charityRounds/${month}`).set({
    month,
    causes: buildCauses('trees', 'meals', 'pets'),
    state: 'voting',
    closesAt: new Date(getMonthEnd(month)),
    amountCents: null,
    totals: { trees: 0, meals: 0, pets: 0 },
    ...overrides,
  });

export const storeVote = (db, roundId, userId, causeId) =>
  db
    .doc(`votes/${roundId}_${userId}`)
    .set({ roundId, userId, causeId, updatedAt: new Date() });

export const readRound = async (db, month) =>
  (await db.doc(`charityRounds/${month}`).get()).data();
