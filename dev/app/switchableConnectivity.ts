import type { Connectivity } from '@yukgak/mobile/src/services/connectivity';
import { networkConnectivity } from '@yukgak/mobile/src/services/networkConnectivity';

import { getDevSettings, subscribeToDevSettings } from './devSettings';

/** Offline when the device is, or when the dev panel says so. */
export const switchableConnectivity: Connectivity = {
  getIsOnline: async () => (await networkConnectivity.getIsOnline()) && !getDevSettings().isOffline,
  onChange(listener) {
    const reportState = (): void => void switchableConnectivity.getIsOnline().then(listener);
    const unsubscribeFromNetwork = networkConnectivity.onChange(reportState);
    const unsubscribeFromSettings = subscribeToDevSettings(reportState);
    return () => {
      unsubscribeFromNetwork();
      unsubscribeFromSettings();
    };
  },
};
