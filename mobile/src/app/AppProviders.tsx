import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';

import { ServicesContext } from '../services/services';
import type { Services } from '../services/services';
import type { PersistedStore } from '../store/store';
import { useDeviceListeners } from '../store/useDeviceListeners';
import { CrashBoundary } from './CrashBoundary';
import { PreferencesProvider } from './PreferencesProvider';

interface AppProvidersProps extends PersistedStore {
  services: Services;
  children: ReactNode;
}

/** Renders `children` once the persisted state has been read. */
export function AppProviders({
  services,
  store,
  persistor,
  children,
}: AppProvidersProps): ReactElement {
  useDeviceListeners(store, services.connectivity);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <StoreProvider store={store}>
            <PersistGate persistor={persistor}>
              <PreferencesProvider>
                <CrashBoundary>{children}</CrashBoundary>
              </PreferencesProvider>
            </PersistGate>
          </StoreProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
