import { account } from './ko/account';
import { alerts } from './ko/alerts';
import { common } from './ko/common';
import { compare } from './ko/compare';
import { digests } from './ko/digests';
import { discover } from './ko/discover';
import { document } from './ko/document';
import { filings } from './ko/filings';
import { home } from './ko/home';
import { market } from './ko/market';
import { methodology } from './ko/methodology';
import { paywall } from './ko/paywall';
import { revisions } from './ko/revisions';
import { search } from './ko/search';
import { settings } from './ko/settings';
import { stock } from './ko/stock';
import { stockDetail } from './ko/stockDetail';
import { watchlist } from './ko/watchlist';

export const koResources = {
  account,
  alerts,
  common,
  compare,
  digests,
  discover,
  document,
  filings,
  home,
  market,
  methodology,
  paywall,
  revisions,
  search,
  settings,
  stock,
  stockDetail,
  watchlist,
};
