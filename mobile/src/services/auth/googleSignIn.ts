import { applicationId } from 'expo-application';
import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import { discovery } from 'expo-auth-session/providers/google';

import { AuthError } from './authService';
import type { AuthService } from './authService';
import { applySignInTimeout } from './signInTimeout';

/** Runs Google's authorization code flow with PKCE. `clientId` is this platform's OAuth client. */
export function createGoogleSignIn(
  clientId: string | undefined,
): AuthService['requestGoogleIdToken'] {
  if (!clientId) return null;
  const client = { clientId, redirectUri: `${applicationId}:/oauthredirect` };

  return async function requestGoogleIdToken(): Promise<string> {
    const request = new AuthRequest({
      ...client,
      scopes: ['openid', 'email'],
      prompt: Prompt.SelectAccount,
    });
    const result = await request.promptAsync(discovery);
    if (result.type === 'error' && result.params.error !== 'access_denied') {
      throw new AuthError('unknown', { cause: result.error });
    }
    if (result.type !== 'success') throw new AuthError('cancelled');

    const { idToken } = await applySignInTimeout(
      exchangeCodeAsync(
        {
          ...client,
          code: result.params.code ?? '',
          extraParams: { code_verifier: request.codeVerifier ?? '' },
        },
        discovery,
      ),
    );
    if (!idToken) throw new AuthError('unknown');
    return idToken;
  };
}
