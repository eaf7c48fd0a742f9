import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildStockLink } from '@yukgak/domain/deepLinks';
import { buildScreenerRow } from '@yukgak/domain/testing/buildScreenerRow';

import { AuthError } from '../../services/auth/authService';
import { updatePreferences } from '../../store/preferencesSlice';
import {
  buildDailyScore,
  buildScreener,
  buildStockDocument,
  TEST_TIME,
} from '../../testing/documents';
import { OTHER_USER, TEST_PASSWORD, TEST_USER } from '../../testing/fakeAuth';
import { PRO_ENTITLEMENT } from '../../testing/fakeBilling';
import { TEST_PUSH_TOKEN } from '../../testing/fakePush';
import { pressButton } from '../../testing/interactions';
import { advanceTime, renderScreen } from '../../testing/renderApp';
import type { RenderOptions } from '../../testing/renderApp';
import { buildAlertDocument, buildWatchDocument, USER_PATH } from '../../testing/userDocuments';

const CODE = '000001';
const WATCH_PATH = `${USER_PATH}/watch/${CODE}`;
const ALERT_PATH = `${USER_PATH}/alerts/${CODE}`;
const PUBLIC_DOCUMENTS = {
  [`stocks/${CODE}`]: buildStockDocument(),
  'screeners/KR': buildScreener([buildScreenerRow({ total: 80 })]),
};

function renderStock({ documents, ...options }: RenderOptions = {}) {
  return renderScreen('StockDetail', {
    params: { code: CODE },
    documents: { ...PUBLIC_DOCUMENTS, ...documents },
    ...options,
  });
}

async function submitCredentials(email = TEST_USER.email, password = TEST_PASSWORD) {
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  await advanceTime(500);
}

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

describe('star', () => {
  test('completes by itself after a guest signs in', async () => {
    const { database } = await renderStock();
    await pressButton('Add to watchlist');
    await submitCredentials();
    expect(database.documents.get(WATCH_PATH)).toEqual({
      userId: TEST_USER.uid,
      code: CODE,
      addedAt: TEST_TIME,
      scoreAtAdd: 80,
      schemaVersion: 1,
    });
  });

  test('is forgotten when the guest closes the sheet', async () => {
    const { auth, database } = await renderStock();
    await pressButton('Add to watchlist');
    await pressButton('Close');
    act(() => auth.setUser(TEST_USER));
    await advanceTime();
    expect(database.documents.has(WATCH_PATH)).toBe(false);
  });

  test('keeps the old item of a subscriber who signs in to star it again', async () => {
    const { database } = await renderStock({
      documents: buildWatchDocument(CODE, { ageDayCount: 40 }),
      entitlement: PRO_ENTITLEMENT,
    });
    await pressButton('Add to watchlist');
    await submitCredentials();
    expect(database.documents.get(WATCH_PATH)).toMatchObject({ scoreAtAdd: 72 });
  });

  test('resets an expired item', async () => {
    const { database } = await renderStock({
      user: TEST_USER,
      documents: buildWatchDocument(CODE, { ageDayCount: 15 }),
    });
    await pressButton('Add to watchlist');
    expect(database.documents.get(WATCH_PATH)).toMatchObject({
      addedAt: TEST_TIME,
      scoreAtAdd: 80,
    });
  });

  test.each([
    ['a score published after the screen loaded', { score: buildDailyScore({ total: 83 }) }, 83],
    ['null for a stock that has been halted', { unscoredReason: 'halted' as const }, null],
  ])('records %s', async (_, overrides, expectedScore) => {
    const { database } = await renderStock({ user: TEST_USER });
    database.documents.set(`stocks/${CODE}`, buildStockDocument(overrides));
    await pressButton('Add to watchlist');
    expect(database.documents.get(WATCH_PATH)).toMatchObject({ scoreAtAdd: expectedScore });
  });

  test('fills before the server answers, and rolls back when it refuses', async () => {
    const { database } = await renderStock({ user: TEST_USER });
    const releaseRequests = database.holdRequests(WATCH_PATH);
    database.failRequests(WATCH_PATH);
    await pressButton('Add to watchlist');
    expect(screen.getByRole('button', { name: 'Remove from watchlist' })).toBeOnTheScreen();
    releaseRequests();
    await advanceTime();
    expect(screen.getByRole('button', { name: 'Add to watchlist' })).toBeOnTheScreen();
    expect(screen.getByText('Couldn’t add this stock. Try again.')).toBeOnTheScreen();
  });

  test('stays on the server when pressed again while the undo toast is open', async () => {
    const { database } = await renderStock({
      user: TEST_USER,
      documents: buildWatchDocument(CODE, { ageDayCount: 3 }),
    });
    await pressButton('Remove from watchlist');
    await pressButton('Add to watchlist');
    await advanceTime(6000);
    expect(database.documents.get(WATCH_PATH)).toMatchObject({ addedAt: TEST_TIME });
    expect(screen.getByRole('button', { name: 'Remove from watchlist' })).toBeOnTheScreen();
  });

  test.each([
    ['Add to watchlist', 'You’re offline. Reconnect to change your watchlist.'],
    ['Set alert', 'You’re offline. Reconnect to change alerts.'],
  ])('%s is disabled with a message while offline', async (label, message) => {
    const { connectivity } = await renderStock({ user: TEST_USER });
    act(() => connectivity.setIsOnline(false));
    expect(screen.getByRole('button', { name: `${label}, unavailable offline` })).toBeDisabled();
    fireEvent.press(screen.getByTestId(`${label} overlay`, { includeHiddenElements: true }));
    await advanceTime();
    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

describe('alerts', () => {
  test('the bell signs a guest in and saves a threshold one above the default of 5', async () => {
    const { database } = await renderStock();
    await pressButton('Set alert');
    await submitCredentials();
    await pressButton('Raise the threshold');
    await pressButton('Save alert');
    expect(database.documents.get(ALERT_PATH)).toEqual({
      userId: TEST_USER.uid,
      code: CODE,
      threshold: 6,
      enabled: true,
      pushToken: TEST_PUSH_TOKEN,
      language: 'en',
      schemaVersion: 1,
    });
  });

  test('a failed save keeps the sheet and its threshold', async () => {
    const { database } = await renderStock({ user: TEST_USER });
    database.failRequests(ALERT_PATH);
    await pressButton('Set alert');
    await pressButton('10 points');
    await pressButton('Save alert');
    expect(screen.getByText('Couldn’t save the change. Try again.')).toBeOnTheScreen();
    expect(screen.getByLabelText('10 points or more in a day')).toBeOnTheScreen();
  });

  test('the settings remove an alert', async () => {
    const { database } = await renderScreen('AlertSettings', {
      user: TEST_USER,
      documents: { ...PUBLIC_DOCUMENTS, ...buildAlertDocument(CODE) },
    });
    await pressButton('Edit alert for Company 000001');
    await pressButton('Remove alert');
    expect(database.documents.has(ALERT_PATH)).toBe(false);
  });

  test('a toggle keeps the threshold, also when permission is denied', async () => {
    const { database } = await renderScreen('AlertSettings', {
      user: TEST_USER,
      documents: {
        ...PUBLIC_DOCUMENTS,
        ...buildAlertDocument(CODE, { enabled: false, threshold: 9 }),
      },
      prepare: ({ push }) => push.setPermission('denied'),
    });
    fireEvent.press(screen.getByRole('switch', { name: 'Company 000001' }));
    await advanceTime();
    expect(screen.getByText('Enable notifications in system settings.')).toBeOnTheScreen();
    expect(database.documents.get(ALERT_PATH)).toMatchObject({ enabled: true, threshold: 9 });
  });

  test('follow a change of language', async () => {
    const { database, store } = await renderScreen('Inbox', {
      user: TEST_USER,
      documents: buildAlertDocument(CODE),
    });
    act(() => void store.dispatch(updatePreferences({ language: 'ko' })));
    await advanceTime();
    expect(database.documents.get(ALERT_PATH)).toMatchObject({ language: 'ko' });
  });

  test('a message is displayed, and a tap on it opens the stock', async () => {
    const { push, navigation } = await renderScreen('Inbox', { user: TEST_USER });
    const message = { title: 'Title', body: 'Body', link: buildStockLink('BRK.B') };
    act(() => push.receiveMessage(message));
    expect(push.displayedMessages).toEqual([message]);
    act(() => push.pressNotification(message.link));
    await advanceTime();
    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'StockDetail',
      params: { code: 'BRK.B' },
    });
  });
});

describe('leaving an account', () => {
  const SIGNED_IN = {
    user: TEST_USER,
    entitlement: PRO_ENTITLEMENT,
    documents: {
      ...PUBLIC_DOCUMENTS,
      ...buildWatchDocument(CODE),
      ...buildAlertDocument(CODE, { pushToken: TEST_PUSH_TOKEN }),
    },
  };

  test('signing out removes the token from the server and the user from the device', async () => {
    const { database, storage, store } = await renderScreen('Settings', SIGNED_IN);
    await pressButton('Sign out');
    expect(database.documents.get(ALERT_PATH)).toMatchObject({ pushToken: null });
    expect(JSON.stringify([[...storage.values], store.getState()])).not.toContain(TEST_USER.uid);
  });

  test('signing out fails while the token cannot be removed', async () => {
    const { auth, database } = await renderScreen('Settings', SIGNED_IN);
    database.failRequests();
    await pressButton('Sign out');
    expect(screen.getByText(/^Couldn’t sign out/)).toBeOnTheScreen();
    expect(auth.getUser()).toEqual(TEST_USER);
  });

  test('the next user gets neither the tier nor a late response of the previous one', async () => {
    let releaseRequests = (): void => undefined;
    const { auth, billing, storage } = await renderScreen('Watchlist', {
      ...SIGNED_IN,
      prepare: ({ database }) => (releaseRequests = database.holdRequests(USER_PATH)),
    });
    jest.spyOn(billing, 'getEntitlement').mockReturnValue(new Promise(() => undefined));
    act(() => auth.setUser(OTHER_USER));
    await advanceTime();
    releaseRequests();
    await advanceTime();
    expect(screen.getByText('Star a stock to watch it.')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Score-change timeline, needs PRO' }),
    ).toBeOnTheScreen();
    expect(JSON.stringify([...storage.values])).not.toContain(TEST_USER.uid);
  });

  test.each([
    ['wrong-password', 'That password isn’t right.', 0],
    [TEST_PASSWORD, 'Your account was deleted', 1],
  ])('deletion with %s reports "%s"', async (password, message, expectedCallCount) => {
    const { auth } = await renderScreen('Settings', SIGNED_IN);
    const deleteAccount = jest.spyOn(auth, 'deleteAccount');
    await pressButton('Delete account');
    fireEvent.changeText(screen.getByLabelText('Enter your password to confirm'), password);
    await pressButton('Delete my account');
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(deleteAccount).toHaveBeenCalledTimes(expectedCallCount);
  });
});
