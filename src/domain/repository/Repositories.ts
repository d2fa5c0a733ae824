import type { AuthRepository } from './AuthRepository';
import type { BlockRepository } from './BlockRepository';
import type { CallableClient } from './CallableClient';
import type { CharityRepository } from './CharityRepository';
import type { ChatRepository } from './ChatRepository';
import type { DeviceRepository } from './DeviceRepository';
import type { FavoriteRepository } from './FavoriteRepository';
import type { ListingIndex } from './ListingIndex';
import type { ListingRepository } from './ListingRepository';
import type { ReportRepository } from './ReportRepository';
import type { UserRepository } from './UserRepository';

export interface Repositories {
  auth: AuthRepository;
  blocks: BlockRepository;
  callables: CallableClient;
  charity: CharityRepository;
  chat: ChatRepository;
  devices: DeviceRepository;
  favorites: FavoriteRepository;
  listingIndex: ListingIndex;
  listings: ListingRepository;
  reports: ReportRepository;
  users: UserRepository;
}
