export const filings = {
  title: 'Filings',
  allTypes: 'All',
  amendedType: '{{typeName}} · amended',
  scopes: {
    label: 'Companies',
    pool: { KR: 'Ranked {{poolSize}}', US: 'Largest {{poolSize}}' },
    watchlist: 'Watchlist',
    all: 'All stocks',
  },
  clearStock: '{{name}}, show every company instead',
  locked: 'Filings older than {{dayCount}} days',
  empty: {
    recent: 'No filings in the last {{dayCount}} days.',
    ever: 'No filings yet.',
    showAllTypes: 'Show all types',
    showAllStocks: 'Show all stocks',
  },
  watchlist: {
    guestTitle: 'Sign in to follow your stocks',
    message: 'Filings from the stocks you watch appear here.',
  },
  errorTitle: 'Couldn’t load the filings',
  nextPageFailed: 'Couldn’t load more filings',
};
