import { act, fireEvent, screen } from '@testing-library/react-native';

import { ALERT_PATH, CODE, PUBLIC_DOCUMENTS } from '../../testing/accountScenario';
import { OTHER_USER, TEST_PASSWORD, TEST_USER } from '../../testing/fakeAuth';
import { PRO_ENTITLEMENT } from '../../testing/fakeBilling';
import { TEST_PUSH_TOKEN } from '../../testing/fakePush';
import { pressButton } from '../../testing/interactions';
import { advanceTime, renderScreen } from '../../testing/renderApp';
import { buildAlertDocument, buildWatchDocument, USER_PATH } from '../../testing/userDocuments';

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
