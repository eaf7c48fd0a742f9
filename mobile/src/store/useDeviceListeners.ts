import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { Connectivity } from '../services/connectivity';
import { api } from './api';
import { connectivitySlice } from './connectivitySlice';
import type { PersistedStore } from './store';

/** Tracks connectivity, and refreshes visible data on reconnection and on return to the foreground. */
export function useDeviceListeners(
  store: PersistedStore['store'],
  connectivity: Connectivity,
): void {
  useEffect(() => {
    function setIsOnline(isOnline: boolean): void {
      if (isOnline === store.getState().connectivity.isOnline) return;
      store.dispatch(connectivitySlice.actions.setIsOnline(isOnline));
      if (isOnline) store.dispatch(api.internalActions.onOnline());
    }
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
