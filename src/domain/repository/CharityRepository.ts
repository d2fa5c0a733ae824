import type { CharityRound, Vote } from '../models/charity';
import type { Observer, Unsubscribe } from '../ports/subscription';

export interface CharityRepository {
  /** Latest month first. */
  watchRounds(observer: Observer<CharityRound[]>): Unsubscribe;
  watchVote(
    roundId: string,
    userId: string,
    observer: Observer<Vote | null>,
  ): Unsubscribe;
  /** Replaces the member's earlier vote in the round. Rejects when offline. */
  castVote(vote: Vote): Promise<void>;
}
