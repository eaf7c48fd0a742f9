import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { Connectivity } from '../services/connectivity';
import { api, changeConnectivity } from './api';
import type { PersistedStore } from './store';

/** Tracks connectivity, and refreshes visible data on reconnection and on return to the foreground. */
export function useDeviceListeners(
  store: PersistedStore['store'],
  connectivity: Connectivity,
): void {
  useEffect(() => {
    const setIsOnline = (isOnline: boolean): void => store.dispatch(changeConnectivity(isOnline));
    void connectivity.getIsOnline().then(setIsOnline);
    return connectivity.onChange(setIsOnline);
  }, [connectivity, store]);

  useEffect(() => {
    // iOS also passes through `inactive` for Control Centre and system dialogs, which need no refresh.
    let wasInBackground = false;
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'inactive') return;
      if (status === 'active' && wasInBackground) store.dispatch(api.internalActions.onFocus());
      wasInBackground = status === 'background';
    });
    return () => subscription.remove();
  }, [store]);
}
