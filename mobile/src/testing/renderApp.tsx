import { createNavigationContainerRef } from '@react-navigation/native';
import type { InitialState, NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import type { Entitlement } from '@yukgak/domain/limits';

import { AppNavigation } from '../app/AppNavigation';
import { AppProviders } from '../app/AppProviders';
import type { StackRoutes, TabRoutes } from '../app/routes';
import type { User } from '../services/auth/authService';
import { updatePreferences } from '../store/preferencesSlice';
import type { Preferences } from '../store/preferencesSlice';
import { entitlementChanged, userChanged } from '../store/sessionSlice';
import { createPersistedStore } from '../store/store';
import type { PersistedStore } from '../store/store';
import { createTestServices } from './createTestServices';
import type { TestServiceOptions, TestServices } from './createTestServices';

export interface RenderOptions extends TestServiceOptions {
  preferences?: Partial<Preferences>;
  /** Runs before the first render, to fail or hold requests or to spy on a service. */
  prepare?: (services: TestServices) => void;
}

export interface RenderedApp extends TestServices, PersistedStore {
  navigation: NavigationContainerRefWithCurrent<StackRoutes>;
}

const TAB_NAMES: string[] = [
  'Home',
  'Discover',
  'Market',
  'Watchlist',
] satisfies (keyof TabRoutes)[];
const SETTLE_ROUND_COUNT = 3;
const SETTLE_STEP_MS = 50;

/** Advances Jest's fake timers, letting requests resolve and effects run between the steps. */
export async function advanceTime(milliseconds = SETTLE_STEP_MS): Promise<void> {
  for (let round = 0; round < SETTLE_ROUND_COUNT; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(milliseconds / SETTLE_ROUND_COUNT));
  }
}

function restoreSession(
  { store }: PersistedStore,
  user?: User | null,
  entitlement?: Entitlement,
): void {
  if (user) store.dispatch(userChanged(user));
  if (entitlement) store.dispatch(entitlementChanged(entitlement));
}

async function renderAtState(
  initialState: InitialState | undefined,
  options: RenderOptions,
): Promise<RenderedApp> {
  const services = createTestServices(options);
  options.prepare?.(services);

  const persistedStore = createPersistedStore(services);
  await jest.advanceTimersByTimeAsync(0);
  restoreSession(persistedStore, options.user, options.entitlement);
  if (options.preferences) persistedStore.store.dispatch(updatePreferences(options.preferences));

  const navigation = createNavigationContainerRef<StackRoutes>();
  render(
    <AppProviders services={services} {...persistedStore}>
      <AppNavigation ref={navigation} initialState={initialState} />
    </AppProviders>,
  );
  await advanceTime();
  return { ...services, ...persistedStore, navigation };
}

/** Launches the whole app on test doubles, as a guest unless `options.user` is set. */
export function renderApp(options: RenderOptions = {}): Promise<RenderedApp> {
  return renderAtState(undefined, options);
}

/** Launches the whole app with one screen open and nothing under it. */
export function renderScreen<TName extends keyof StackRoutes | keyof TabRoutes>(
  name: TName,
  options: RenderOptions & { params?: (StackRoutes & TabRoutes)[TName] } = {},
): Promise<RenderedApp> {
  const state = { routes: [{ name, params: options.params as object | undefined }] };
  return renderAtState(
    TAB_NAMES.includes(name) ? { routes: [{ name: 'Tabs', state }] } : state,
    options,
  );
}
