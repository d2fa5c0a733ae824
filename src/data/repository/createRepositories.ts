import type { Repositories } from '../../domain/repository/Repositories';
import type { FirebaseClients } from '../firebase/initializeFirebase';
import { createAuthRepository } from './authRepository';
import { createBlockRepository } from './blockRepository';
import { createCallableClient } from './callableClient';
import { createCharityRepository } from './charityRepository';
import { createChatRepository } from './chatRepository';
import { createDeviceRepository } from './deviceRepository';
import { createFavoriteRepository } from './favoriteRepository';
import { createListingIndex } from './listingIndex';
import { createListingRepository } from './listingRepository';
import { createReportRepository } from './reportRepository';
import { createUserRepository } from './userRepository';

export const createRepositories = (
  firebase: FirebaseClients,
): Repositories => ({
  auth: createAuthRepository(firebase),
  blocks: createBlockRepository(firebase.db),
  callables: createCallableClient(firebase.functions),
  charity: createCharityRepository(firebase.db),
  chat: createChatRepository(firebase.db),
  devices: createDeviceRepository(firebase.db),
  favorites: createFavoriteRepository(firebase.db),
  listingIndex: createListingIndex(firebase.db),
  listings: createListingRepository(firebase.db),
  reports: createReportRepository(firebase.db),
  users: createUserRepository(firebase.db),
});
