import { getStateFromPath } from '@react-navigation/native';
import type { LinkingOptions } from '@react-navigation/native';
import { LINK_PREFIX } from '@yukgak/domain/deepLinks';

import type { StackRoutes } from './routes';

/** A stock code, a ticker or a date. It becomes a document id, so it must not hold a slash. */
const PATH_PATTERN = /^\/?([a-z-]+(\/[A-Za-z0-9][A-Za-z0-9.-]{0,15})?\/?)?$/;

export const linking: LinkingOptions<StackRoutes> = {
  prefixes: [LINK_PREFIX],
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
