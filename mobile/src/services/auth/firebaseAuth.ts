import { FirebaseError } from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  GoogleAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithCredential,
  signOut,
} from 'firebase/auth';
import type { Auth, AuthCredential, User as FirebaseUser } from 'firebase/auth';

import { getCallableErrorReason } from '../callFunction';
import type { CallFunction } from '../callFunction';
import { AuthError } from './authService';
import type { AuthErrorCode, AuthService, SignInCredentials, User } from './authService';

const ERROR_CODES: Partial<Record<string, AuthErrorCode>> = {
  'auth/invalid-credential': 'invalidCredentials',
  'auth/wrong-password': 'invalidCredentials',
  'auth/user-not-found': 'invalidCredentials',
  'auth/invalid-email': 'invalidEmail',
  'auth/email-already-in-use': 'emailInUse',
  'auth/account-exists-with-different-credential': 'emailInUse',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/user-disabled': 'userDisabled',
  'auth/user-mismatch': 'userMismatch',
  'auth/too-many-requests': 'tooManyRequests',
  'auth/network-request-failed': 'network',
  'functions/deadline-exceeded': 'timeout',
};

async function mapAuthErrors(request: Promise<unknown>): Promise<void> {
  try {
    await request;
  } catch (cause) {
    if (getCallableErrorReason(cause) === 'recentSignInRequired')
      throw new AuthError('recentSignInRequired', { cause });
    const code = cause instanceof FirebaseError ? ERROR_CODES[cause.code] : undefined;
    throw new AuthError(code ?? 'unknown', { cause });
  }
}

function toUser(user: FirebaseUser | null): User | null {
  if (!user) return null;
  const hasPassword = user.providerData.some(
    ({ providerId }) => providerId === EmailAuthProvider.PROVIDER_ID,
  );
  return { uid: user.uid, email: user.email, provider: hasPassword ? 'password' : 'google' };
}

function toFirebaseCredential(credentials: SignInCredentials): AuthCredential {
  return 'googleIdToken' in credentials
    ? GoogleAuthProvider.credential(credentials.googleIdToken)
    : EmailAuthProvider.credential(credentials.email, credentials.password);
}

interface FirebaseAuthOptions {
  /** From `initializeAuth` with no popup resolver, which sends no request until a user signs in. */
  auth: Auth;
  callFunction: CallFunction;
  requestGoogleIdToken: AuthService['requestGoogleIdToken'];
}

export function createFirebaseAuth({
  auth,
  callFunction,
  requestGoogleIdToken,
}: FirebaseAuthOptions): AuthService {
  return {
    requestGoogleIdToken,
    getUser: () => toUser(auth.currentUser),
    onUserChange: (listener) => onAuthStateChanged(auth, (user) => listener(toUser(user))),
    createAccount: ({ email, password }) =>
      mapAuthErrors(createUserWithEmailAndPassword(auth, email, password)),
    signIn: (credentials) =>
      mapAuthErrors(signInWithCredential(auth, toFirebaseCredential(credentials))),
    async reauthenticate(credentials) {
      if (!auth.currentUser) throw new AuthError('recentSignInRequired');
      await mapAuthErrors(
        reauthenticateWithCredential(auth.currentUser, toFirebaseCredential(credentials)),
      );
    },
    sendPasswordReset(email, language) {
      auth.languageCode = language;
      return mapAuthErrors(sendPasswordResetEmail(auth, email));
    },
    signOut: () => mapAuthErrors(signOut(auth)),
    deleteAccount: () =>
      mapAuthErrors(callFunction('deleteAccount', null).then(() => signOut(auth))),
  };
}
