import type { User } from '../models/user';
import type { Observer, Unsubscribe } from '../ports/subscription';

export interface UserRepository {
  watchUser(userId: string, observer: Observer<User | null>): Unsubscribe;
  setDisplayName(userId: string, displayName: string): Promise<void>;
}
