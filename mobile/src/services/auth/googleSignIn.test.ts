import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session';

import { createGoogleSignIn } from './googleSignIn';

jest.mock('expo-application', () => ({ applicationId: 'com.example.app' }));
jest.mock('expo-auth-session', () => ({
  ...jest.requireActual('expo-auth-session'),
  exchangeCodeAsync: jest.fn(),
}));

function answerPrompt(result: object): void {
  jest.spyOn(AuthRequest.prototype, 'promptAsync').mockImplementation(async function (
    this: AuthRequest,
  ) {
    this.codeVerifier = 'verifier';
    return result as never;
  });
}

describe('createGoogleSignIn', () => {
  test('is unavailable without a client ID', () => {
    expect(createGoogleSignIn(undefined)).toBeNull();
  });

  test('exchanges the code and its PKCE verifier for an ID token', async () => {
    answerPrompt({ type: 'success', params: { code: 'code' } });
    jest.mocked(exchangeCodeAsync).mockResolvedValue({ idToken: 'id-token' } as never);
    expect(await createGoogleSignIn('client')?.()).toBe('id-token');
    expect(jest.mocked(exchangeCodeAsync).mock.lastCall?.[0]).toEqual({
      clientId: 'client',
      redirectUri: 'com.example.app:/oauthredirect',
      code: 'code',
      extraParams: { code_verifier: 'verifier' },
    });
  });

  test('times out when the code exchange has no response for 15 seconds', async () => {
    answerPrompt({ type: 'success', params: { code: 'code' } });
    jest.mocked(exchangeCodeAsync).mockReturnValue(new Promise(jest.fn()));
    const result = createGoogleSignIn('client')?.().catch((error: unknown) => error);
    await jest.advanceTimersByTimeAsync(15_000);
    expect(await result).toMatchObject({ code: 'timeout' });
  });

  test.each([
    [{ type: 'dismiss' }, 'cancelled'],
    [{ type: 'error', params: { error: 'access_denied' } }, 'cancelled'],
    [{ type: 'error', params: { error: 'invalid_client' } }, 'unknown'],
  ])('rejects %j as %s', async (result, code) => {
    answerPrompt(result);
    await expect(createGoogleSignIn('client')?.()).rejects.toMatchObject({ code });
  });
});
