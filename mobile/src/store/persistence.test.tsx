import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, RefreshControl } from 'react-native';
import type { AppStateStatus } from 'react-native';

import {
  buildDailyScore,
  buildHomeSnapshot,
  buildStockCard,
  buildStockDocument,
} from '../testing/documents';
import { createTestServices } from '../testing/createTestServices';
import type { FakeStorage } from '../testing/fakeDevice';
import { advanceTime, renderApp, renderScreen } from '../testing/renderApp';
import type { RenderOptions } from '../testing/renderApp';
import { cacheEntrySaved } from './offlineCache';
import { MAXIMUM_VALUE_BYTES } from './persistence';
import { createPersistedStore } from './store';

const HOME_CACHE_KEY = 'persist:cache.homeSnapshots';

function buildDocuments(name: string): Record<string, object> {
  return { 'homeSnapshots/KR': buildHomeSnapshot({ cards: [buildStockCard({ name })] }) };
}

/** Launches with "Cached Inc" on Home, quits, and returns what the launch stored. */
async function launchAndQuit(options: RenderOptions = {}): Promise<FakeStorage> {
  const { storage } = await renderApp({ documents: buildDocuments('Cached Inc'), ...options });
  screen.unmount();
  return storage;
}

async function changeAppState(...statuses: AppStateStatus[]): Promise<void> {
  const listeners = jest
    .mocked(AppState.addEventListener)
    .mock.calls.map(([, listener]) => listener);
  act(() => statuses.forEach((status) => listeners.forEach((listener) => listener(status))));
  await advanceTime();
}

beforeEach(() => {
  jest.mocked(AppState.addEventListener).mockClear();
});

describe('a relaunch', () => {
  test('shows the cached Home before any request returns', async () => {
    await renderApp({
      storage: await launchAndQuit(),
      prepare: ({ database }) => database.holdRequests(),
    });
    expect(screen.getByText('Cached Inc')).toBeOnTheScreen();
  });

  test('refreshes the cached Home in place', async () => {
    await renderApp({ storage: await launchAndQuit(), documents: buildDocuments('Fresh Inc') });
    expect(screen.getByText('Fresh Inc')).toBeOnTheScreen();
  });

  test('offline shows the cached Home with its date', async () => {
    await renderApp({ storage: await launchAndQuit(), isOnline: false });
    expect(screen.getByText('Cached Inc')).toBeOnTheScreen();
    expect(screen.getByText('Last updated Nov 30')).toBeOnTheScreen();
  });

  test('offline shows a recently opened stock', async () => {
    const params = { code: '000001' };
    const { storage } = await renderScreen('StockDetail', {
      params,
      documents: { 'stocks/000001': buildStockDocument() },
    });
    screen.unmount();
    await renderScreen('StockDetail', { params, storage, isOnline: false });
    expect(screen.getByText('Revenue rose 20% on the year.')).toBeOnTheScreen();
  });
});

describe('a failed read', () => {
  test('keeps the cached data and offers Retry', async () => {
    await renderApp({
      storage: await launchAndQuit(),
      prepare: ({ database }) => database.failRequests(),
    });
    expect(screen.getByText('Cached Inc')).toBeOnTheScreen();
    expect(screen.getByLabelText('Retry')).toBeOnTheScreen();
  });

  test('without a cache loads on Retry', async () => {
    await renderApp({
      documents: buildDocuments('Fresh Inc'),
      prepare: ({ database }) =>
        jest.spyOn(database, 'getDocument').mockRejectedValueOnce(new Error('Connection reset')),
    });
    fireEvent.press(screen.getByLabelText('Retry'));
    await advanceTime();
    expect(screen.getByText('Fresh Inc')).toBeOnTheScreen();
  });

  test('of a newer schema asks for an update', async () => {
    await renderApp({ prepare: ({ database }) => database.failRequests('', 'unsupportedSchema') });
    expect(screen.getByText('Update Yukgak to see the latest scores.')).toBeOnTheScreen();
  });
});

describe('a refresh', () => {
  test('follows a reconnection', async () => {
    const { connectivity } = await renderApp({
      documents: buildDocuments('Fresh Inc'),
      isOnline: false,
    });
    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
    act(() => connectivity.setIsOnline(true));
    await advanceTime();
    expect(screen.getByText('Fresh Inc')).toBeOnTheScreen();
  });

  test('follows a return from the background', async () => {
    const { database } = await renderApp({ documents: buildDocuments('Fresh Inc') });
    await changeAppState('inactive', 'background', 'active');
    expect(database.requests).toHaveLength(2);
  });

  test('follows a return from the background when the reconnection sent no event', async () => {
    const { connectivity } = await renderApp({ storage: await launchAndQuit(), isOnline: false });
    jest.spyOn(connectivity, 'getIsOnline').mockResolvedValue(true);
    await changeAppState('background', 'active');
    expect(screen.queryByText(/^Last updated|offline/)).toBeNull();
  });

  test('of Home that finds a new day reloads a stock that was opened earlier', async () => {
    const { database, navigation } = await renderApp({
      documents: { ...buildDocuments('Fresh Inc'), 'stocks/000001': buildStockDocument() },
    });
    act(() => navigation.navigate('StockDetail', { code: '000001' }));
    await advanceTime();
    act(() => navigation.goBack());
    database.documents.set('homeSnapshots/KR', buildHomeSnapshot({ date: '2026-12-01' }));
    database.documents.set(
      'stocks/000001',
      buildStockDocument({ score: buildDailyScore({ summary: 'Estimates rose.' }) }),
    );

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await advanceTime();
    act(() => navigation.navigate('StockDetail', { code: '000001' }));
    await advanceTime();
    expect(screen.getByText('Estimates rose.')).toBeOnTheScreen();
  });

  test('does not follow a system dialog', async () => {
    const { database } = await renderApp({ documents: buildDocuments('Fresh Inc') });
    await changeAppState('inactive', 'active');
    expect(database.requests).toHaveLength(1);
  });
});

describe('the cache', () => {
  test.each<[string, (value: string) => string]>([
    ['truncated', (value) => value.slice(0, 50)],
    ['of another shape', (value) => JSON.stringify({ ...JSON.parse(value), entries: '[null]' })],
    [
      'of another schema version',
      (value) => JSON.stringify({ ...JSON.parse(value), _persist: '{"version":99}' }),
    ],
  ])('is dropped when %s, and the preferences are kept', async (_description, corruptValue) => {
    // redux-persist logs a value that it cannot parse.
    const log = jest.spyOn(console, 'log').mockImplementation();
    const storage = await launchAndQuit({ preferences: { language: 'ko' } });
    storage.values.set(HOME_CACHE_KEY, corruptValue(storage.values.get(HOME_CACHE_KEY) ?? ''));
    await renderApp({ storage, isOnline: false });
    expect(screen.getByText('오프라인 상태예요')).toBeOnTheScreen();
    log.mockRestore();
  });

  test('is discarded by a restart after its data crashed a screen', async () => {
    // React logs the error that the boundary caught.
    const logError = jest.spyOn(console, 'error').mockImplementation();
    const storage = await launchAndQuit();
    const entries = JSON.stringify([{ id: 'KR', data: { date: 20261130 } }]);
    storage.values.set(
      HOME_CACHE_KEY,
      JSON.stringify({ ...JSON.parse(storage.values.get(HOME_CACHE_KEY) ?? ''), entries }),
    );
    await renderApp({ storage, documents: buildDocuments('Fresh Inc') });
    fireEvent.press(screen.getByLabelText('Restart'));
    await advanceTime();
    expect(screen.getByText('Fresh Inc')).toBeOnTheScreen();
    logError.mockRestore();
  });

  test('keeps the 20 most recently opened stocks', () => {
    const { store } = createPersistedStore(createTestServices());
    const codes = Array.from({ length: 25 }, (_, index) => `C${index}`);
    codes.forEach((id) => store.dispatch(cacheEntrySaved({ cacheName: 'stocks', id, data: {} })));
    expect(store.getState().offlineCaches.stocks.entries.map(({ id }) => id)).toEqual(
      codes.slice(5).reverse(),
    );
  });

  test('stores no value that Android could not read back', async () => {
    const services = createTestServices();
    const { store } = createPersistedStore(services);
    await advanceTime();
    // A Hangul syllable takes three bytes.
    const data = { rows: '가'.repeat(MAXIMUM_VALUE_BYTES / 3) };
    store.dispatch(cacheEntrySaved({ cacheName: 'screeners', id: 'KR', data }));
    await advanceTime();
    expect(services.storage.values.has('persist:cache.screeners')).toBe(false);
  });
});
