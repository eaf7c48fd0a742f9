export const digests = {
  title: 'Weekly digests',
  reportTitle: 'Weekly report',
  locked:
    'Each week: how your stocks’ scores moved, the filings and estimates behind it, and the market’s week.',
  errorTitle: 'Couldn’t load your digests',
  reportErrorTitle: 'Couldn’t load this report',
  counts: '{{upCount}} up · {{downCount}} down · {{flatCount}} unchanged',
  week: '{{startDate}} – {{endDate}}',
  stockCount: 'Stocks',
  weekChange: 'On the week',
  marketOnly: 'The market’s week',
  open: 'Report for {{week}}',
  empty: {
    title: 'Your first digest is on its way',
    message:
      'It arrives after the week’s last trading day and covers every stock on your watchlist.',
  },
  missing: { title: 'No report for this week', action: 'See all digests' },
};
