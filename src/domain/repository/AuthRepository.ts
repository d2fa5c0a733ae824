import type { Session } from '../models/user';
import type { Unsubscribe } from '../ports/subscription';

export interface AuthRepository {
  /** Like `signUp`, resolves once the member's user document exists. */
  signIn(email: string, password: string): Promise<Session>;
  signUp(
    displayName: string,
    email: string,
    password: string,
  ): Promise<Session>;
  /** Resolves for an unknown address too, so that it reveals no membership. */
  sendPasswordReset(email: string, language: string): Promise<void>;
  reauthenticate(password: string): Promise<void>;
  /** Fetches an ID token with the current custom claims. */
  refreshToken(): Promise<void>;
  signOut(): Promise<void>;
  /** Also fires when the server revokes the session. */
  onSignedOut(handler: () => void): Unsubscribe;
}
