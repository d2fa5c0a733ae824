import type { CharityRound } from '../../domain/models/charity';
import { useServices } from '../context/ServicesContext';
import { type LiveQuery, useLiveQuery } from './useLiveQuery';

/** Follows all rounds live, latest month first. */
export const useCharityRounds = (): LiveQuery<CharityRound[]> =>
  useLiveQuery(
    ['charityRounds'],
    useServices().repositories.charity.watchRounds,
  );
