import type { Observer, Unsubscribe } from '../ports/subscription';

export interface BlockRepository {
  watchBlockedUserIds(
    userId: string,
    observer: Observer<string[]>,
  ): Unsubscribe;
  blockUser(userId: string, otherUserId: string): Promise<void>;
  unblockUser(userId: string, otherUserId: string): Promise<void>;
}
