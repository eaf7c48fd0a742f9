import type { Language } from '@yukgak/domain/markets';

export interface User {
  uid: string;
  email: string | null;
  provider: 'password' | 'google';
}

export interface EmailCredentials {
  email: string;
  password: string;
}

export type SignInCredentials = EmailCredentials | { googleIdToken: string };

export type AuthErrorCode =
  | 'cancelled'
  | 'invalidCredentials'
  | 'invalidEmail'
  | 'emailInUse'
  | 'weakPassword'
  | 'userDisabled'
  | 'userMismatch'
  | 'tooManyRequests'
  | 'recentSignInRequired'
  | 'network'
  | 'timeout'
  | 'unknown';

export class AuthError extends Error {
  readonly code: AuthErrorCode;

  constructor(code: AuthErrorCode, options?: ErrorOptions) {
    super(`Authentication failed: ${code}`, options);
    this.name = 'AuthError';
    this.code = code;
  }
}

export function getAuthErrorCode(error: unknown): AuthErrorCode {
  return error instanceof AuthError ? error.code : 'unknown';
}

/** Every asynchronous method rejects with an `AuthError`. */
export interface AuthService {
  /** Shows Google's consent screen and resolves with an ID token. Null without client IDs. */
  requestGoogleIdToken: (() => Promise<string>) | null;
  getUser(): User | null;
  /** Calls `listener` once the stored session is restored, then on every sign-in and sign-out. */
  onUserChange(listener: (user: User | null) => void): () => void;
  createAccount(credentials: EmailCredentials): Promise<void>;
  signIn(credentials: SignInCredentials): Promise<void>;
  /** Renews the sign-in time of the current user, which `deleteAccount` checks. */
  reauthenticate(credentials: SignInCredentials): Promise<void>;
  sendPasswordReset(email: string, language: Language): Promise<void>;
  signOut(): Promise<void>;
  /** Deletes the user's documents and the account on the server, then signs out. */
  deleteAccount(): Promise<void>;
}
