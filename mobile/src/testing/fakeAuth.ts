import { AuthError } from '../services/auth/authService';
import type { AuthService, SignInCredentials, User } from '../services/auth/authService';
import { createEmitter } from '../services/createEmitter';

export const TEST_USER: User = { uid: 'user-1', email: 'first@example.com', provider: 'password' };
export const OTHER_USER: User = {
  uid: 'user-2',
  email: 'second@example.com',
  provider: 'password',
};
export const TEST_PASSWORD = 'correct-password';

export interface FakeAuth extends AuthService {
  setUser(user: User | null): void;
}

/** Knows `TEST_USER` and `OTHER_USER`, both with `TEST_PASSWORD`. */
export function createFakeAuth(initialUser: User | null = null): FakeAuth {
  const userChanges = createEmitter<User | null>();
  let currentUser = initialUser;

  function setUser(user: User | null): void {
    currentUser = user;
    userChanges.emit(user);
  }

  function findUser(email: string): User | undefined {
    return [TEST_USER, OTHER_USER].find((user) => user.email === email);
  }

  function verifyCredentials(credentials: SignInCredentials): User {
    if ('googleIdToken' in credentials) return { ...TEST_USER, provider: 'google' };
    const user = findUser(credentials.email);
    if (!user || credentials.password !== TEST_PASSWORD) throw new AuthError('invalidCredentials');
    return user;
  }

  return {
    setUser,
    requestGoogleIdToken: null,
    getUser: () => currentUser,
    onUserChange(listener) {
      listener(currentUser);
      return userChanges.subscribe(listener);
    },
    async createAccount({ email }) {
      if (findUser(email)) throw new AuthError('emailInUse');
      setUser({ uid: 'new-user', email, provider: 'password' });
    },
    signIn: async (credentials) => setUser(verifyCredentials(credentials)),
    async reauthenticate(credentials) {
      verifyCredentials(credentials);
    },
    sendPasswordReset: () => Promise.resolve(),
    signOut: async () => setUser(null),
    deleteAccount: async () => setUser(null),
  };
}
