import { act, fireEvent, screen } from '@testing-library/react-native';

import { CODE, renderStock, submitCredentials, WATCH_PATH } from '../../testing/accountScenario';
import { buildDailyScore, buildStockDocument, TEST_TIME } from '../../testing/documents';
import { TEST_USER } from '../../testing/fakeAuth';
import { PRO_ENTITLEMENT } from '../../testing/fakeBilling';
import { pressButton } from '../../testing/interactions';
import { advanceTime } from '../../testing/renderApp';
import { buildWatchDocument } from '../../testing/userDocuments';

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
