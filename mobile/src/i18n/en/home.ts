export const home = {
  scoreDate: 'Scores from {{date}} close',
  stale: 'These scores are from {{date}} and may be out of date.',
  loadFailed: 'Couldn’t load today’s scores',
  topStocks: 'Top {{count}}',
  rankedCount: 'of {{poolSize}} ranked',
  us: {
    title: 'US stocks',
    groupLabel: 'Group',
    all: 'All',
    captions: {
      all: 'Scored among US stocks, without earnings estimates. Not comparable with Korean scores.',
      popular: 'The US stocks that investors follow most.',
      quality: 'Other large US stocks, chosen on financial soundness and growth.',
    },
  },
  movers: {
    title: 'Sharp movers',
    period: '{{region}} · largest score changes from {{previousDate}} to {{date}}',
    locked: 'See up to {{count}} with PRO',
    loadFailed: 'Couldn’t load the full list',
    emptyTitle: 'No sharp moves',
    emptyMessage: 'Score changes appear here after the next trading day.',
  },
};
