import { account } from './en/account';
import { alerts } from './en/alerts';
import { common } from './en/common';
import { compare } from './en/compare';
import { digests } from './en/digests';
import { discover } from './en/discover';
import { document } from './en/document';
import { filings } from './en/filings';
import { home } from './en/home';
import { market } from './en/market';
import { methodology } from './en/methodology';
import { paywall } from './en/paywall';
import { revisions } from './en/revisions';
import { search } from './en/search';
import { settings } from './en/settings';
import { stock } from './en/stock';
import { stockDetail } from './en/stockDetail';
import { watchlist } from './en/watchlist';

export const enResources = {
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
