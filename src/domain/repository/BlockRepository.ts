import type { Observer, Unsubscribe } from '../ports/subscription';

export interface BlockRepository {
  watchIsBlocked(
    userId: string,
    otherUserId: string,
    observer: Observer<boolean>,
  ): Unsubscribe;
  blockUser(userId: string, otherUserId: string): Promise<void>;
  unblockUser(userId: string, otherUserId: string): Promise<void>;
}
