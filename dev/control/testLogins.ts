const PASSWORD = 'yukgak-dev';

/** Accounts that exist in the Auth emulator after every start. */
export const TEST_LOGINS = {
  free: { uid: 'test-free', email: 'free@example.com', password: PASSWORD },
  pro: { uid: 'test-pro', email: 'pro@example.com', password: PASSWORD },
} as const;
