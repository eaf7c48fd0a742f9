import { getStateFromPath } from '@react-navigation/native';
import type { LinkingOptions } from '@react-navigation/native';
import { LINK_PREFIX } from '@yukgak/domain/deepLinks';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';

import type { StackRoutes } from './routes';

/** A screen name and an optional code or date, which becomes a document id and so has no slash. */
const PATH_PATTERN = /^\/?([a-z-]+(\/[A-Za-z0-9][A-Za-z0-9.-]{0,15})?\/?)?$/;

export const linking: LinkingOptions<StackRoutes> = {
  prefixes: [LINK_PREFIX],
  // Synchronous, unlike the default, which gives up on a slow cold start. The link is used once, so
  // a restart after a crash returns to Home.
  getInitialURL() {
    const url = getLinkingURL();
    clearInitialURL();
    return url;
  },
  // Expo also stores a later link as the initial one, which a remount of the root would open again.
  subscribe(listener) {
    const subscription = addEventListener('url', ({ url }) => {
      clearInitialURL();
      listener(url);
    });
    return () => subscription.remove();
  },
  config: {
    // Puts the tabs under a linked screen, so that Back has somewhere to go.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: { Home: 'home', Discover: 'discover', Market: 'market', Watchlist: 'watchlist' },
      },
      StockDetail: { path: 'stock/:code', parse: { code: (code: string) => code.toUpperCase() } },
      Report: 'report/:weekOf',
      Inbox: 'inbox',
      Search: 'search',
      Revisions: 'revisions',
      Filings: 'filings',
      Methodology: 'methodology',
      Settings: 'settings',
      Paywall: 'pro',
    },
  },
  // The query string is dropped: React Navigation would pass it to the screen as unchecked params.
  getStateFromPath(pathWithQuery, options) {
    const path = pathWithQuery.replace(/[?#].*$/, '');
    return PATH_PATTERN.test(path) ? getStateFromPath(path, options) : undefined;
  },
};
