import { fireEvent, screen } from '@testing-library/react-native';

import { AuthError } from '../../services/auth/authService';
import { submitCredentials } from '../../testing/accountScenario';
import { TEST_USER } from '../../testing/fakeAuth';
import { pressButton } from '../../testing/interactions';
import { advanceTime, renderScreen } from '../../testing/renderApp';
import type { RenderOptions } from '../../testing/renderApp';

async function openSignInSheet(options: RenderOptions = {}) {
  const app = await renderScreen('Inbox', options);
  await pressButton('Sign in');
  return app;
}

describe('sign-in sheet', () => {
  test('names what is wrong beside each field and sends nothing', async () => {
    const { auth } = await openSignInSheet();
    const createAccount = jest.spyOn(auth, 'createAccount');
    await pressButton('Create an account');
    await submitCredentials('first@example', 'short');
    expect(screen.getByText('Enter an email like name@example.com.')).toBeOnTheScreen();
    expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
    expect(createAccount).not.toHaveBeenCalled();
  });

  test('shows a refusal and leaves the user a guest', async () => {
    const { auth } = await openSignInSheet();
    await submitCredentials(TEST_USER.email, 'wrong-password');
    expect(screen.getByText('That email and password don’t match.')).toBeOnTheScreen();
    expect(auth.getUser()).toBeNull();
  });

  test('accepts an email that the keyboard ended with a space', async () => {
    const { auth } = await openSignInSheet();
    await submitCredentials(`${TEST_USER.email} `);
    expect(auth.getUser()).toEqual(TEST_USER);
  });

  test('spins for 15 seconds, then offers a retry with the same credentials', async () => {
    const { auth } = await openSignInSheet();
    jest.spyOn(auth, 'signIn').mockReturnValueOnce(new Promise(() => undefined));
    await submitCredentials();
    await advanceTime(14_000);
    expect(screen.getByRole('button', { name: 'Sign in', busy: true })).toBeOnTheScreen();
    await advanceTime(1000);
    await pressButton('Retry');
    expect(auth.getUser()).toEqual(TEST_USER);
  });

  test('sends a password reset without asking for a password', async () => {
    const { auth } = await openSignInSheet();
    const sendPasswordReset = jest.spyOn(auth, 'sendPasswordReset');
    fireEvent.changeText(screen.getByLabelText('Email'), TEST_USER.email);
    await pressButton('Forgot password?');
    await pressButton('Send reset link');
    expect(sendPasswordReset).toHaveBeenCalledWith(TEST_USER.email, 'en');
    expect(screen.getByText(/a reset link is on its way/)).toBeOnTheScreen();
  });

  test('does not offer Google without a client ID', async () => {
    await openSignInSheet();
    expect(screen.queryByText('Continue with Google')).toBeNull();
  });

  test('shows no error when the Google page is dismissed', async () => {
    await openSignInSheet({
      prepare: ({ auth }) =>
        (auth.requestGoogleIdToken = () => Promise.reject(new AuthError('cancelled'))),
    });
    await pressButton('Continue with Google');
    expect(screen.queryByRole('alert')).toBeNull();
  });
});
