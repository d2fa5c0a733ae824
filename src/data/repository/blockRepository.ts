import type { Firestore } from 'firebase/firestore';

import type { BlockRepository } from '../../domain/repository/BlockRepository';

export const createBlockRepository = (_db: Firestore): BlockRepository => ({});
