import { act, screen } from '@testing-library/react-native';
import { buildScreenerRow } from '@yukgak/domain/testing/buildScreenerRow';
import { millisecondsInDay } from 'date-fns/constants';
import { AppState } from 'react-native';

import { buildScreener, TEST_TIME } from '../../testing/documents';
import { TEST_USER } from '../../testing/fakeAuth';
import { PRO_ENTITLEMENT } from '../../testing/fakeBilling';
import { pressButton } from '../../testing/interactions';
import { advanceTime, renderScreen } from '../../testing/renderApp';
import { buildWatchlist, buildWatchDocument, USER_PATH } from '../../testing/userDocuments';

const CODE = '000001';
const WATCH_PATH = `${USER_PATH}/watch/${CODE}`;
const SCREENER = { 'screeners/KR': buildScreener([buildScreenerRow({ total: 85, delta: -2 })]) };
const FREE = {
  user: TEST_USER,
  documents: { ...SCREENER, ...buildWatchDocument(CODE, { ageDayCount: 12 }) },
};
const EXPIRED_ITEM = {
  user: TEST_USER,
  documents: { ...SCREENER, ...buildWatchDocument(CODE, { ageDayCount: 15 }) },
};
const PRO = { user: TEST_USER, entitlement: PRO_ENTITLEMENT };

async function removeFirstStock() {
  await pressButton('Edit');
  await pressButton('Remove Company 000001 from watchlist');
}

describe('Watchlist', () => {
  test('prompts a guest to sign in and sends no request', async () => {
    const { database } = await renderScreen('Watchlist');
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(database.requests).toEqual([]);
  });

  test('shows the score when added, the score now and the days left', async () => {
    await renderScreen('Watchlist', FREE);
    expect(
      screen.getByLabelText(
        'Company 000001, score 85, up 13, Added at 72, 2 days left, #1, On the day down 2',
      ),
    ).toBeOnTheScreen();
  });

  test('lists US, unscored and delisted stocks', async () => {
    await renderScreen('Watchlist', {
      ...PRO,
      documents: {
        'screeners/KR': buildScreener([]),
        'screeners/US': buildScreener([buildScreenerRow({ code: 'BRK.B', market: 'US' })], 'US'),
        ...buildWatchDocument('BRK.B', { scoreAtAdd: null }),
        ...buildWatchDocument('0126Z0'),
      },
    });
    expect(
      screen.getByLabelText(/^Company BRK.B, score 50, Added with no score/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('0126Z0, No score, Added at 72, Delisted')).toBeOnTheScreen();
  });

  test('hides an item that expires while the screen is open, and keeps it on the server', async () => {
    const { clock, database } = await renderScreen('Watchlist', FREE);
    clock.setTime(TEST_TIME + 2 * millisecondsInDay + 1);
    await advanceTime(60_000);
    expect(screen.queryByTestId('watch-row')).toBeNull();
    expect(screen.getByText('1 stock hidden after 14 days')).toBeOnTheScreen();
    expect(database.documents.has(WATCH_PATH)).toBe(true);
  });

  test('deletes only once the undo toast has closed', async () => {
    const { database } = await renderScreen('Watchlist', FREE);
    await removeFirstStock();
    expect(screen.getByText('Star a stock to watch it.')).toBeOnTheScreen();
    expect(database.documents.has(WATCH_PATH)).toBe(true);
    await advanceTime(6000);
    expect(database.documents.has(WATCH_PATH)).toBe(false);
  });

  test('deletes at once when the app goes to the background', async () => {
    const addEventListener = jest.mocked(AppState.addEventListener).mockClear();
    const { database } = await renderScreen('Watchlist', FREE);
    await removeFirstStock();
    act(() => addEventListener.mock.calls.forEach(([, listener]) => listener('background')));
    await advanceTime();
    expect(database.documents.has(WATCH_PATH)).toBe(false);
  });

  test('undo restores the item and sends no delete', async () => {
    const { database } = await renderScreen('Watchlist', FREE);
    await removeFirstStock();
    await pressButton('Undo');
    await advanceTime(6000);
    expect(screen.getByLabelText(/Added at 72, 2 days left/)).toBeOnTheScreen();
    expect(database.requests).not.toContainEqual({ method: 'deleteDocument', path: WATCH_PATH });
  });

  test('a failed delete brings the item back', async () => {
    const { database } = await renderScreen('Watchlist', FREE);
    database.failRequests(WATCH_PATH);
    await removeFirstStock();
    await advanceTime(6000);
    expect(screen.getByTestId('watch-row')).toBeOnTheScreen();
    expect(screen.getByText(/still on your watchlist/)).toBeOnTheScreen();
  });

  test('recovers from a failed load with Retry', async () => {
    let restoreRequests = (): void => undefined;
    await renderScreen('Watchlist', {
      ...FREE,
      prepare: ({ database }) => (restoreRequests = database.failRequests('screeners')),
    });
    restoreRequests();
    await pressButton('Retry');
    expect(screen.getByTestId('watch-row')).toBeOnTheScreen();
  });

  test('shows the saved list after an offline relaunch', async () => {
    const { storage } = await renderScreen('Watchlist', FREE);
    screen.unmount();
    await renderScreen('Watchlist', { user: TEST_USER, storage, isOnline: false });
    expect(screen.getByTestId('watch-row')).toBeOnTheScreen();
    expect(screen.getByText('Last updated Nov 30')).toBeOnTheScreen();
  });

  test('paints 500 items from one query and the screener, with a sparkline per rendered row', async () => {
    const { database } = await renderScreen('Watchlist', {
      ...PRO,
      documents: buildWatchlist(500),
    });
    const countRequests = (prefix: string) =>
      database.requests.filter(({ path }) => path.startsWith(prefix)).length;
    expect(screen.getByText('500')).toBeOnTheScreen();
    expect([`${USER_PATH}/watch`, 'screeners/', 'stocks/'].map(countRequests)).toEqual([1, 1, 0]);
    await advanceTime(600);
    expect(countRequests('stocks/')).toBe(screen.getAllByTestId('watch-row').length);
    expect(countRequests('stocks/')).toBeLessThan(30);
  });
});

describe('PRO', () => {
  test('subscribing returns to the watchlist with the expired item restored', async () => {
    await renderScreen('Watchlist', EXPIRED_ITEM);
    await pressButton(/1 stock hidden/);
    await pressButton('Subscribe');
    expect(
      screen.getByLabelText(/^Company 000001, score 85, up 13, Added at 72, #1/),
    ).toBeOnTheScreen();
  });

  test('ends at the moment of expiry, offline and with the screen open', async () => {
    const { clock, connectivity } = await renderScreen('Watchlist', {
      ...EXPIRED_ITEM,
      entitlement: { isPro: true, expiresAt: TEST_TIME + 5000 },
    });
    act(() => connectivity.setIsOnline(false));
    expect(screen.getByTestId('watch-row')).toBeOnTheScreen();
    clock.setTime(TEST_TIME + 5000);
    await advanceTime(5000);
    expect(screen.queryByTestId('watch-row')).toBeNull();
  });

  test.each(['Timeline', 'Digests'] as const)(
    '%s offers PRO to a free user and reads nothing',
    async (name) => {
      const { database } = await renderScreen(name, FREE);
      expect(screen.getByRole('button', { name: 'See PRO' })).toBeOnTheScreen();
      expect(database.requests.filter(({ path }) => /scoreDeltas|digests/.test(path))).toEqual([]);
    },
  );
});
