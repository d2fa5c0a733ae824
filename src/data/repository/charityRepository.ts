import type { Firestore } from 'firebase/firestore';

import type { CharityRepository } from '../../domain/repository/CharityRepository';

export const createCharityRepository = (
  _db: Firestore,
): CharityRepository => ({});
