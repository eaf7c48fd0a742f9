import { act, fireEvent, screen } from '@testing-library/react-native';
import { addDays } from '@yukgak/domain/dates';
import type { ScoreDelta } from '@yukgak/domain/documents/scores';
import { buildScreenerRow } from '@yukgak/domain/testing/buildScreenerRow';
import { millisecondsInDay } from 'date-fns/constants';
import { AppState } from 'react-native';

import { BillingError } from '../../services/billing/billingService';
import { buildScreener, SCORE_DATE, TEST_TIME } from '../../testing/documents';
import { TEST_USER } from '../../testing/fakeAuth';
import { PRO_ENTITLEMENT } from '../../testing/fakeBilling';
import { pressButton } from '../../testing/interactions';
import { advanceTime, renderScreen } from '../../testing/renderApp';
import { buildWatchDocument, USER_PATH } from '../../testing/userDocuments';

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

function buildLargeWatchlist(itemCount: number): Record<string, object> {
  const codes = Array.from({ length: itemCount }, (_, index) => String(index + 1).padStart(6, '0'));
  return Object.assign(
    { 'screeners/KR': buildScreener(codes.map((code) => buildScreenerRow({ code }))) },
    ...codes.map((code) => buildWatchDocument(code)),
  );
}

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
      documents: buildLargeWatchlist(500),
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

  test('the Paywall states the shared limits and buys the selected plan', async () => {
    const { billing } = await renderScreen('Paywall', FREE);
    const purchase = jest.spyOn(billing, 'purchase');
    expect(screen.getByLabelText('Watchlist. Free: 14 days. PRO: No limit.')).toBeOnTheScreen();
    fireEvent.press(screen.getByRole('radio', { name: 'Yearly, ₩49,000' }));
    expect(screen.getByText(/^Renews yearly at ₩49,000/)).toBeOnTheScreen();
    await pressButton('Subscribe');
    expect(purchase).toHaveBeenCalledWith('yearly');
  });

  test.each([
    ['cancelled', 'Purchase cancelled. You weren’t charged.'],
    ['failed', 'That didn’t go through. If you were charged, tap Restore.'],
  ] as const)('a %s purchase says so and can be repeated', async (code, message) => {
    const { billing } = await renderScreen('Paywall', FREE);
    jest.spyOn(billing, 'purchase').mockRejectedValue(new BillingError(code));
    await pressButton('Subscribe');
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
  });

  test('a guest who signs in as a subscriber is not charged again', async () => {
    const { auth, billing } = await renderScreen('Paywall', { entitlement: PRO_ENTITLEMENT });
    const purchase = jest.spyOn(billing, 'purchase');
    await pressButton('Subscribe');
    act(() => auth.setUser(TEST_USER));
    await advanceTime(500);
    expect(screen.getByText('You’re on PRO')).toBeOnTheScreen();
    expect(purchase).not.toHaveBeenCalled();
  });

  test('a lapsed subscription is nothing to restore', async () => {
    await renderScreen('Paywall', { ...FREE, entitlement: { isPro: true, expiresAt: TEST_TIME } });
    await pressButton('Restore');
    expect(screen.getByText('No active subscription to restore.')).toBeOnTheScreen();
  });

  test('nothing is sold without plans', async () => {
    await renderScreen('Paywall', {
      prepare: ({ billing }) => jest.spyOn(billing, 'getPlans').mockResolvedValue([]),
    });
    expect(screen.getByText('Subscriptions aren’t on sale yet.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
  });

  test('purchases are disabled with a message while offline', async () => {
    await renderScreen('Paywall', { ...FREE, isOnline: false });
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
    expect(
      screen.getByText('You’re offline. Reconnect to subscribe or restore.'),
    ).toBeOnTheScreen();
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

describe('Timeline', () => {
  const CHANGE: ScoreDelta = {
    ...{
      code: CODE,
      name: 'Hanul',
      nameKo: '하늘',
      region: 'KR',
      date: SCORE_DATE,
      previousDate: '2026-11-27',
    },
    ...{ total: 85, delta: 2, moverRank: null, roundingHundredths: 0 },
    contributions: [
      { part: 'valueGap', hundredths: -300, cause: 'priceChange', report: null },
      { part: 'consensus', hundredths: 260, cause: 'estimateChange', report: null },
      { part: 'surprise', hundredths: 240, cause: 'earningsAnnouncement', report: null },
    ],
  };

  test('names the largest cause in the direction of the change', async () => {
    await renderScreen('Timeline', {
      ...PRO,
      documents: { ...FREE.documents, [`scoreDeltas/${CODE}_${SCORE_DATE}`]: CHANGE },
    });
    expect(
      screen.getByLabelText('Hanul, score 85, up 2, Consensus · Analysts changed estimates'),
    ).toBeOnTheScreen();
  });

  test('asks for at most 30 codes in one query', async () => {
    const { database } = await renderScreen('Timeline', {
      ...PRO,
      documents: buildLargeWatchlist(65),
    });
    const codeLists = database.requests
      .filter(({ path }) => path === 'scoreDeltas')
      .map(({ query }) => query?.filters?.[0]?.value);
    expect(codeLists).toMatchObject([{ length: 30 }, { length: 30 }, { length: 5 }]);
  });

  test('loads the next page near the end of the list', async () => {
    const dates = Array.from({ length: 31 }, (_, index) => addDays(SCORE_DATE, -index));
    const changes = Object.fromEntries(
      dates.map((date) => [`scoreDeltas/${CODE}_${date}`, { ...CHANGE, date }]),
    );
    await renderScreen('Timeline', { ...PRO, documents: { ...FREE.documents, ...changes } });
    fireEvent(screen.getByTestId('timeline-list'), 'endReached');
    await advanceTime();
    expect(screen.getByText('That’s every change in the last 60 days.')).toBeOnTheScreen();
  });
});
