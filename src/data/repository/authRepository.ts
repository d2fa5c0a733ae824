import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  type User as AuthUser,
} from 'firebase/auth';
import { doc, runTransaction, serverTimestamp } from 'firebase/firestore';

import { DomainError, getFailure } from '../../domain/models/errors';
import type { Session } from '../../domain/models/user';
import type { AuthRepository } from '../../domain/repository/AuthRepository';
import { throwDomainError } from '../firebase/firebaseErrors';
import type { FirebaseClients } from '../firebase/initializeFirebase';

/** For an account whose sign-up was interrupted before its name was stored. */
const DEFAULT_DISPLAY_NAME = 'Nový člen';

export const createAuthRepository = ({
  auth,
  db,
}: FirebaseClients): AuthRepository => {
  const openSession = async (
    user: AuthUser,
    displayName: string,
  ): Promise<Session> => {
    const userReference = doc(db, 'users', user.uid);
    try {
      await runTransaction(db, async transaction => {
        if (!(await transaction.get(userReference)).exists()) {
          transaction.set(userReference, {
            displayName,
            createdAt: serverTimestamp(),
          });
        }
      });
    } catch (error) {
      await signOut(auth);
      throwDomainError(error);
    }
    return { userId: user.uid, email: user.email ?? '' };
  };

  const getCurrentUser = async (): Promise<AuthUser> => {
    await auth.authStateReady();
    if (!auth.currentUser) {
      throw new DomainError('unauthenticated', 'auth.currentUser is null');
    }
    return auth.currentUser;
  };

  return {
    signIn: async (email, password) => {
      const { user } = await signInWithEmailAndPassword(
        auth,
        email,
        password,
      ).catch(throwDomainError);
      return openSession(user, DEFAULT_DISPLAY_NAME);
    },
    signUp: async (displayName, email, password) => {
      const { user } = await createUserWithEmailAndPassword(
        auth,
        email,
        password,
      ).catch(throwDomainError);
      return openSession(user, displayName);
    },
    sendPasswordReset: async (email, language) => {
      auth.languageCode = language;
      try {
        await sendPasswordResetEmail(auth, email).catch(throwDomainError);
      } catch (error) {
        if (getFailure(error).code !== 'invalidCredentials') {
          throw error;
        }
      }
    },
    reauthenticate: async password => {
      const user = await getCurrentUser();
      const credential = EmailAuthProvider.credential(
        user.email ?? '',
        password,
      );
      await reauthenticateWithCredential(user, credential).catch(
        throwDomainError,
      );
    },
    refreshToken: async () => {
      const user = await getCurrentUser();
      await user.getIdToken(true).catch(throwDomainError);
    },
    signOut: () => signOut(auth),
    onSignedOut: handler =>
      onAuthStateChanged(auth, user => {
        if (!user) {
          handler();
        }
      }),
  };
};
