import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useSyncExternalStore } from 'react';
import type { ComponentType, PropsWithChildren, ReactElement } from 'react';

import type { Services } from '../services/services';
import { createPersistedStore } from '../store/store';
import { FONT_ASSETS } from '../theme/fontAssets';
import { AppNavigation } from './AppNavigation';
import { AppProviders } from './AppProviders';

/** Returns the root component. Its children are drawn above every screen, inside the providers. */
export function createApp(services: Services): ComponentType<PropsWithChildren> {
  void SplashScreen.preventAutoHideAsync();
  const persistedStore = createPersistedStore(services);

  return function App({ children }: PropsWithChildren): ReactElement {
    const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
    const isRehydrated = useSyncExternalStore(
      persistedStore.persistor.subscribe,
      () => persistedStore.persistor.getState().bootstrapped,
    );
    // If a font fails to load, the app still starts, in the system font.
    const isReady = isRehydrated && (areFontsLoaded || fontError !== null);

    useEffect(() => {
      if (isReady) SplashScreen.hide();
    }, [isReady]);

    return (
      <AppProviders services={services} {...persistedStore}>
        {isReady && <AppNavigation>{children}</AppNavigation>}
      </AppProviders>
    );
  };
}
